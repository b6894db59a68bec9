import { parseNotation } from '@/core';
import { describePool, FormulaStrip } from '@/features/formula';

import { FormField } from '../FormField';
import type { EditorFieldProps } from './types';
import { useDeferredError } from './useDeferredError';

/** The formula, with its reading or its error and suggestions. */
export function PresetFormulaField({ hasSubmitted, ...props }: EditorFieldProps) {
  const result = parseNotation(props.value);
  const error = result.ok ? null : result.error;
  const isUntouched = props.value === '' && !hasSubmitted;
  const errorProps = useDeferredError(isUntouched ? undefined : error?.message, hasSubmitted);
  return (
    <>
      <FormField
        label="Formula"
        placeholder="e.g. 1d20 + 7"
        autoCapitalize="none"
        autoCorrect={false}
        hint={result.ok ? describePool(result.pool) : result.error.message}
        {...errorProps}
        {...props}
      />
      {error && error.suggestions.length > 0 && (
        <FormulaStrip
          variant="suggestion"
          formulas={error.suggestions}
          onSelect={props.onChangeText}
        />
      )}
    </>
  );
}
