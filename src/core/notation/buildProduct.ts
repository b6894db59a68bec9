import { buildLabel, buildScale } from '../dice/expressionBuilders';
import type { Expression, Scaling } from '../dice/types';
import { ParseError } from './ParseError';
import { assertValidNode, type ParserState } from './parserState';

function getFactor(node: Expression | null): number | null {
  const leaf = node?.kind === 'label' ? node.operand : node;
  return leaf?.kind === 'constant' ? leaf.value : null;
}

/** A label on the constant applies to the whole product. */
export function buildProduct(
  state: ParserState,
  startIndex: number,
  left: Expression | null,
  operator: Scaling['operator'],
  right: Expression | null,
): Expression | null {
  const isSwapped = operator === '*' && getFactor(right) === null;
  const operand = isSwapped ? right : left;
  const factorNode = isSwapped ? left : right;
  const factor = getFactor(factorNode);
  if (factor === null || (factor === 0 && operator === '/')) {
    const message = `You can't ${operator === '*' ? 'multiply' : 'divide'} by ${factor === null ? 'a roll. Use a whole number' : 0}.`;
    throw new ParseError('unsupported', message, state.lexer.getRangeFrom(startIndex));
  }
  if (operand && operand.kind !== 'constant')
    assertValidNode(state, { kind: 'scale', operand, operator, factor }, startIndex);
  const product = buildScale(operand, { operator, factor });
  if (!product || factorNode?.kind !== 'label') return product;
  assertValidNode(state, { ...factorNode, operand: product }, startIndex);
  return buildLabel(product, factorNode.label);
}
