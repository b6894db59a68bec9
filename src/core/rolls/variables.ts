/** The variables of a collection, and the rolls and bonuses that name them. */
import { isVariableName, listVariableNames, renameVariable } from '../notation';
import { isIntegerInRange } from '../numbers';
import { mapRuleExpressions } from '../outcomes';
import { MAX_VARIABLE_COUNT } from '../presets/limits';
import type { PresetCollection, PresetContent, RollDefinition, Variable } from '../presets/types';
import { countCharacters } from '../text';

export const MAX_VARIABLE_VALUE = 999;
export const MAX_VARIABLE_NAME_LENGTH = 24;
export const VARIABLE_LIMIT_MESSAGE = `A bag holds up to ${MAX_VARIABLE_COUNT} stats.`;

type VariableScope = Pick<PresetCollection, 'variables'>;

function isSameName(left: string, right: string): boolean {
  return left.toLowerCase() === right.toLowerCase();
}

function findVariable({ variables }: VariableScope, name: string): Variable | undefined {
  return variables?.find((variable) => isSameName(variable.name, name));
}

export function getVariableValues({ variables = [] }: VariableScope): Record<string, number> {
  return Object.fromEntries(variables.map(({ name, value }) => [name.toLowerCase(), value]));
}

/** Returns the variables of `scope` that `definitions` name, in order of first use. */
export function listUsedVariables(
  scope: VariableScope,
  definitions: readonly RollDefinition[],
): Variable[] {
  const names: string[] = [];
  const collectNames = (text: string) => {
    names.push(...listVariableNames(text));
    return text;
  };
  for (const { formula, outcomeRules = '' } of definitions) {
    collectNames(formula);
    mapRuleExpressions(outcomeRules, collectNames);
  }
  return [...new Set(names.flatMap((name) => findVariable(scope, name) ?? []))];
}

/** Returns the variables that a roll of `definitions` asks for, in order of first use. */
export function listPromptedVariables(
  scope: VariableScope,
  definitions: readonly RollDefinition[],
): Variable[] {
  const variables = scope.variables?.filter(({ isPrompted }) => isPrompted) ?? [];
  return variables.length > 0 ? listUsedVariables({ variables }, definitions) : [];
}

/** Returns the first roll of `preset`, then its steps. */
export function listDefinitions(preset: PresetContent): RollDefinition[] {
  return [preset, ...(preset.steps ?? [])];
}

/** Returns the names of the presets and bonuses that name the variable. */
export function listVariableDependents(collection: PresetCollection, name: string): string[] {
  const scope = { variables: [{ name, value: 0 }] };
  return [...collection.presets, ...(collection.bonuses ?? [])]
    .filter((item) => listUsedVariables(scope, listDefinitions(item)).length > 0)
    .map((item) => item.name);
}

/** Returns a message for the user. `previousName` is absent for a new variable. */
export function findVariableError(
  scope: VariableScope,
  { name, value }: Variable,
  previousName?: string,
): string | null {
  if (!isVariableName(name) || countCharacters(name) > MAX_VARIABLE_NAME_LENGTH) {
    return `A stat's name is one word of up to ${MAX_VARIABLE_NAME_LENGTH} letters, digits or _, and starts with a letter.`;
  }
  if (!isIntegerInRange(value, -MAX_VARIABLE_VALUE, MAX_VARIABLE_VALUE)) {
    return `A stat is a whole number from -${MAX_VARIABLE_VALUE} to ${MAX_VARIABLE_VALUE}.`;
  }
  if (findVariable(scope, name) && !isSameName(name, previousName ?? '')) {
    return `This bag already has a stat named ${name}.`;
  }
  const isFull = (scope.variables?.length ?? 0) >= MAX_VARIABLE_COUNT;
  return isFull && previousName === undefined ? VARIABLE_LIMIT_MESSAGE : null;
}

function renameUses(collection: PresetCollection, from: string, to: string): PresetCollection {
  const renameInText = (text: string) => renameVariable(text, from, to);
  const renameInItem = <Item extends PresetContent>(item: Item): Item => ({
    ...item,
    formula: renameInText(item.formula),
    ...(item.outcomeRules && { outcomeRules: mapRuleExpressions(item.outcomeRules, renameInText) }),
    ...(item.steps && { steps: item.steps.map(renameInItem) }),
  });
  const { presets, bonuses } = collection;
  return {
    ...collection,
    presets: presets.map(renameInItem),
    ...(bonuses && { bonuses: bonuses.map(renameInItem) }),
  };
}

/** Replaces the variable named `previousName` and rewrites its uses, or adds one. Idempotent. */
export function upsertVariable(
  collection: PresetCollection,
  variable: Variable,
  previousName = variable.name,
): PresetCollection {
  const { variables = [] } = collection;
  const previous =
    findVariable(collection, previousName) ?? findVariable(collection, variable.name);
  const isRenamed = previousName !== variable.name;
  return {
    ...(isRenamed ? renameUses(collection, previousName, variable.name) : collection),
    variables: previous
      ? variables.map((current) => (current === previous ? variable : current))
      : [...variables, variable],
  };
}

export function removeVariable(collection: PresetCollection, name: string): PresetCollection {
  const variables = collection.variables?.filter((variable) => !isSameName(variable.name, name));
  return { ...collection, variables };
}

/** Adds those of `variables` whose name `collection` lacks. The result may exceed the limit. */
export function addMissingVariables(
  collection: PresetCollection,
  variables: readonly Variable[],
): PresetCollection {
  const missingVariables = variables.filter(({ name }) => !findVariable(collection, name));
  if (missingVariables.length === 0) return collection;
  return { ...collection, variables: [...(collection.variables ?? []), ...missingVariables] };
}
