/**
 * Carries the parts of stored JSON that decoding omitted through a write. It compares the JSON with
 * the decoded value, so it needs no knowledge of any stored shape.
 *
 * An owner is the root or an object in a list. Its path starts at its nearest id, so that a preset
 * keeps its fragments when it moves to another collection. Any other object is one indivisible value.
 */
import { isObject, isSameJson } from '@/core/guards';

interface FragmentLocation {
  /** The path of the owner. */
  path: string;
  /** Empty for an item of a root list. */
  field: string;
}

/** A list item that did not decode. */
interface UnreadItem extends FragmentLocation {
  json: unknown;
  /** The key of the decoded item that followed it; null if none did. */
  nextKey: string | null;
}

/** An unknown field, or a known one with an invalid value. */
interface UnreadField extends FragmentLocation {
  json: unknown;
  /** The decoded value of the field. `json` is written back until the field changes from this. */
  substitute: unknown;
}

export type UnreadFragment = UnreadItem | UnreadField;

function isUnreadItem(fragment: UnreadFragment): fragment is UnreadItem {
  return 'nextKey' in fragment;
}

/** True for null, false, '' and [], which decoding treats like an absent optional field. */
export function isBlankFragment({ json }: UnreadFragment): boolean {
  return Array.isArray(json) ? json.length === 0 : !json && json !== 0;
}

/** Identifies an item among its siblings. An object without an id or a name is its content. */
function getItemKey(item: unknown): string {
  if (isObject(item) && typeof item.id === 'string') return `#${item.id}`;
  return JSON.stringify(isObject(item) ? (item.name ?? item) : item);
}

function getItemPath(ownerPath: string, listName: string, item: unknown): string {
  const key = getItemKey(item);
  return key.startsWith('#') ? listName + key : `${ownerPath}/${listName}/${key}`;
}

/** `value` must keep the order of every list in `json`. */
export function findUnreadFragments(json: unknown, value: unknown): UnreadFragment[] {
  const fragments: UnreadFragment[] = [];

  function visitList(listJson: unknown[], items: unknown[], ownerPath: string, listName: string) {
    let itemIndex = 0;
    for (const itemJson of listJson) {
      const item = items.at(itemIndex);
      if (isSameJson(itemJson, item)) {
        itemIndex++;
        continue;
      }
      const nextKey = item === undefined ? null : getItemKey(item);
      if (listJson.length === items.length || getItemKey(itemJson) === nextKey) {
        visitOwner(itemJson, item, getItemPath(ownerPath, listName, item));
        itemIndex++;
      } else {
        fragments.push({ path: ownerPath, field: listName, json: itemJson, nextKey });
      }
    }
  }

  function visitOwner(ownerJson: unknown, owner: unknown, path: string): void {
    if (Array.isArray(ownerJson) && Array.isArray(owner)) visitList(ownerJson, owner, path, '');
    if (!isObject(ownerJson) || !isObject(owner)) return;
    const decodedFields = new Map(Object.entries(owner));
    for (const [field, fieldJson] of Object.entries(ownerJson)) {
      const substitute = decodedFields.get(field);
      if (isSameJson(fieldJson, substitute)) continue;
      if (Array.isArray(fieldJson) && fieldJson.length > 0 && Array.isArray(substitute ?? [])) {
        visitList(fieldJson, (substitute ?? []) as unknown[], path, field);
      } else {
        fragments.push({ path, field, json: fieldJson, substitute });
      }
    }
  }

  visitOwner(json, value, '');
  return fragments;
}

function insertUnreadItems(items: unknown[], keys: string[], unreadItems: UnreadItem[]): unknown[] {
  const itemsByIndex = [...items, null].map((): unknown[] => []);
  for (const { json, nextKey } of unreadItems) {
    const nextIndex = nextKey === null ? -1 : keys.indexOf(nextKey);
    // Decoding keeps the first of two items with one key, so the decoded one must stay first.
    const minIndex = keys.indexOf(getItemKey(json)) + 1;
    itemsByIndex[Math.max(minIndex, nextIndex < 0 ? items.length : nextIndex)].push(json);
  }
  items.forEach((item, index) => itemsByIndex[index].push(item));
  return itemsByIndex.flat();
}

interface RestoredJson {
  json: unknown;
  /** The fragments that `json` holds. An unread field is removed with its owner. */
  keptFragments: UnreadFragment[];
  /** The unread items with an id or a name whose list no longer exists. */
  orphanedItems: unknown[];
}

/** The inverse of `findUnreadFragments`, for a `value` that may have been edited since. */
export function restoreUnreadFragments(
  value: unknown,
  fragments: readonly UnreadFragment[],
): RestoredJson {
  if (fragments.length === 0) return { json: value, keptFragments: [], orphanedItems: [] };
  const keptFragments = new Set<UnreadFragment>();
  const fragmentsByPath = new Map<string, UnreadFragment[]>(
    fragments.map(({ path }) => [path, []]),
  );
  for (const fragment of fragments) fragmentsByPath.get(fragment.path)?.push(fragment);

  function restoreList(items: unknown[], path: string, listName: string): unknown[] {
    const restoredItems = items.map((item) =>
      isObject(item) ? restoreOwner(item, getItemPath(path, listName, item)) : item,
    );
    const unreadItems = (fragmentsByPath.get(path) ?? [])
      .filter(isUnreadItem)
      .filter(({ field }) => field === listName);
    if (unreadItems.length === 0) return restoredItems;
    for (const item of unreadItems) keptFragments.add(item);
    return insertUnreadItems(restoredItems, items.map(getItemKey), unreadItems);
  }

  function restoreOwner(owner: object, path: string): unknown {
    const fields = new Map<string, unknown>(Object.entries(owner));
    const unreadFields: [string, unknown][] = [];
    for (const fragment of fragmentsByPath.get(path) ?? []) {
      const fieldValue = fields.get(fragment.field);
      if (isUnreadItem(fragment)) {
        fields.set(fragment.field, fieldValue ?? []);
      } else if (isSameJson(fieldValue, fragment.substitute)) {
        unreadFields.push([fragment.field, fragment.json]);
        keptFragments.add(fragment);
      }
    }
    for (const [field, fieldValue] of fields) {
      if (Array.isArray(fieldValue)) fields.set(field, restoreList(fieldValue, path, field));
    }
    return Object.fromEntries([...fields, ...unreadFields]);
  }

  const json = isObject(value) ? restoreOwner(value, '') : restoreList(value as unknown[], '', '');
  const orphanedItems = fragments
    .filter((fragment) => isUnreadItem(fragment) && !keptFragments.has(fragment))
    .map((fragment) => fragment.json)
    .filter((item) => isObject(item) && ('id' in item || 'name' in item));
  return { json, keptFragments: [...keptFragments], orphanedItems };
}
