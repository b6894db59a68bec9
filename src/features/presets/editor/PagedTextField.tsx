import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Button, DeferredMount, TextField, type TextFieldProps } from '@/components';

import { Pager } from '../Pager';
import { moveCaret, type TextEdge } from './moveCaret';
import {
  findPageAfterPaste,
  getAdjacentPage,
  getInitialPage,
  getPageText,
  removeOuterLines,
  replacePageText,
  WHOLE_TEXT_PAGE,
  type TextPage,
} from './textPages';
import { useLongPaste } from './useLongPaste';

interface PageState extends TextPage {
  caretEdge?: TextEdge;
  /** The page that a paste made too long, of which this one is a part. */
  outerPage?: TextPage;
}

interface PagedTextFieldProps extends TextFieldProps {
  inputRef: RefObject<TextInput | null>;
  value: string;
  /** Receives the whole text, and returns false to refuse it. */
  onChangeText: (text: string) => boolean;
}

/** A multiline field that holds a long `value` one page at a time. Only the field may change `value`. */
export function PagedTextField({ inputRef, value, onChangeText, ...props }: PagedTextFieldProps) {
  const [page, setPage] = useState<PageState>(() => getInitialPage(value));
  const { precedingLineCount, followingLineCount } = page;
  const lines = value.split('\n');
  const lineCount = lines.length;
  const pageText = getPageText(lines, page);

  const changePageText = (fieldText: string) => {
    const nextPageText = removeOuterLines(lines, page, page.outerPage ?? page, fieldText);
    if (!onChangeText(replacePageText(lines, page, nextPageText))) return;
    const nextPage = findPageAfterPaste(page, pageText, nextPageText);
    if (nextPage) setPage({ ...nextPage, caretEdge: 'end', outerPage: page });
    else if (nextPageText !== fieldText) setPage({ ...page, caretEdge: 'end' });
  };
  const showPage = (nextPage: TextPage) => setPage({ ...nextPage, caretEdge: 'start' });
  const longPasteProps = useLongPaste(inputRef, changePageText);

  const moveCaretToEdge = useEffectEvent((edge: TextEdge) => {
    if (inputRef.current) moveCaret(inputRef.current, pageText, edge);
  });
  useEffect(() => {
    if (page.caretEdge) moveCaretToEdge(page.caretEdge);
  }, [page]);

  return (
    <TextField
      ref={inputRef}
      {...longPasteProps}
      {...props}
      multiline
      value={pageText}
      onChangeText={changePageText}
      accessory={
        precedingLineCount + followingLineCount > 0 && (
          <DeferredMount>
            <LinePager page={page} lineCount={lineCount} onChange={showPage} />
          </DeferredMount>
        )
      }
    />
  );
}

interface LinePagerProps {
  page: TextPage;
  lineCount: number;
  onChange: (page: TextPage) => void;
}

function LinePager({ page, lineCount, onChange }: LinePagerProps) {
  return (
    <View style={styles.row}>
      <Pager
        text={`Lines ${page.precedingLineCount + 1}–${lineCount - page.followingLineCount} of\u00a0${lineCount}`}
        previousLabel="Earlier lines"
        nextLabel="Later lines"
        onStep={(step) => onChange(getAdjacentPage(page, lineCount, step))}
        style={styles.pager}
      />
      <Button
        label="Show all"
        aria-label="Show all lines"
        onPress={() => onChange(WHOLE_TEXT_PAGE)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    gap: 4,
  },
  pager: { flexGrow: 1, flexBasis: 180 },
});
