import { itemInput, MAX_ITEMS } from '@signage/core/playlists/items';
import fc from 'fast-check';
import { changesBetween, combine, formerPositions } from '../changes';
import { BLANK, cardsById, faultOf, inputOf, loopSeconds, secondsOf } from '../design';
import { advance, startDraft, undoEdit } from '../draft';
import { parseDuration, writeDuration } from '../duration';
import { addItems, duplicateItems, moveItems, removeItems, setItems } from '../edits';

const ASSET = '11111111-1111-4111-8111-111111111111';
const refs = (count) => Array.from({ length: count }, () => ({ type: 'asset', id: ASSET }));
const designWith = (count) => addItems(refs(count))(BLANK);
const idsOf = ({ items }) => items.map(({ id }) => id);
const check = (property) => fc.assert(property, { seed: 5, numRuns: 200 });

const seconds = fc.integer({ min: 3, max: 3600 });
/** Edits, each as a function of the ids that the design holds by then. */
const steps = fc.array(
  fc
    .tuple(fc.nat(5), fc.array(fc.nat(), { minLength: 1, maxLength: 3 }), seconds)
    .map(([kind, picks, n]) => (design) => {
      const ids = picks.map((pick) => design.items[pick % design.items.length]?.id);
      return [
        addItems(refs(1 + (n % 2))),
        moveItems(ids, n % 8),
        duplicateItems(ids),
        removeItems(ids),
        setItems(ids, { duration: String(n) }),
        setItems(ids, { fit: n % 2 ? 'fit' : 'fill' }),
      ][kind](design);
    }),
  { maxLength: 8 },
);
const after = (design, edits) => edits.reduce((now, edit) => edit(now), design);

test.each([
  '90',
  ' 90 ',
  '90s',
  '90 Sec',
  '1:30',
  '01:30',
  '0:01:30',
  '1m30',
  '1 min 30 s',
  '１：３０',
])('“%s” is a minute and a half', (text) => expect(parseDuration(text)).toBe(90));

test.each(['', '2', '3601', '60:01', '1:3', '1:75', '1.5', '1,30', '-10', '1e2', 'ten'])(
  '“%s” is no duration',
  (text) => expect(parseDuration(text)).toBeUndefined(),
);

test('a duration reads back as it was written', () =>
  check(fc.property(seconds, (n) => parseDuration(writeDuration(n)) === n)));

test('a video takes its own length once that is known, and a PDF counts every page', () => {
  const { items } = designWith(1);
  const card = (facts) => ({ id: ASSET, duration_s: null, page_count: null, ...facts });
  const lengths = [null, 1, 47, 5000].map((duration_s) =>
    secondsOf(items[0], card({ kind: 'video', duration_s })),
  );
  expect(lengths).toEqual([undefined, 3, 47, 3600]);
  expect(loopSeconds(items, cardsById([card({ kind: 'document', page_count: 3 })]))).toBe(30);
});

test('a move puts the row at that place and keeps the others in order', () =>
  check(
    fc.property(fc.nat(19), fc.nat(19), (from, to) => {
      const design = designWith(20);
      const id = design.items[from].id;
      const order = idsOf(moveItems([id], to)(design));
      expect(order[to]).toBe(id);
      expect(order.filter((other) => other !== id)).toEqual(idsOf(removeItems([id])(design)));
    }),
  ));

test('an edit that would pass the limit changes nothing', () => {
  const full = designWith(MAX_ITEMS);
  expect(full.items).toHaveLength(MAX_ITEMS);
  expect(addItems(refs(1))(full)).toBe(full);
  expect(duplicateItems([full.items[0].id])(full)).toBe(full);
});

test('whatever is edited, the rows stay distinct and the server accepts them', () =>
  check(
    fc.property(steps, (edits) => {
      const design = after(designWith(5), edits);
      expect(new Set(idsOf(design)).size).toBe(design.items.length);
      for (const item of design.items) {
        expect(faultOf(item)).toBeUndefined();
        expect(itemInput.safeParse(inputOf(item)).error).toBeUndefined();
      }
    }),
  ));

test('a draft exists only while it differs, and undoing every step ends it', () =>
  check(
    fc.property(steps, (edits) => {
      const base = { version: 1, design: designWith(5) };
      let draft;
      for (const edit of edits) {
        const before = draft ?? startDraft(base);
        const design = edit(before.design);
        draft = advance(before, design);
        expect(draft !== undefined).toBe(changesBetween(base.design, design).length > 0);
      }
      for (let left = edits.length; draft && left > 0; left--) draft = undoEdit(draft);
      expect(draft).toBeUndefined();
    }),
  ));

test('former positions are given exactly when they rebuild the edited design', () =>
  check(
    fc.property(steps, fc.nat(4), (edits, to) => {
      const base = designWith(5);
      const moved = moveItems([base.items[2].id], to)(base);
      const sorted = ({ items }) =>
        JSON.stringify([...items].sort((a, b) => (a.id < b.id ? -1 : 1)));
      for (const design of [moved, after(moved, edits)]) {
        const rebuilt = formerPositions(base, design)?.map((former) => base.items[former - 1]);
        expect(rebuilt).toEqual(sorted(design) === sorted(base) ? design.items : undefined);
      }
      expect(formerPositions(base, { ...moved, name: 'Other' })).toBeUndefined();
      expect(formerPositions(base, { ...moved, transition: 'fade' })).toBeUndefined();
    }),
  ));

test('the keystrokes in one field are undone as one', () => {
  const design = designWith(1);
  let draft = startDraft({ version: 1, design });
  for (const duration of ['1', '1:', '1:3', '1:30'])
    draft = advance(draft, setItems(idsOf(design), { duration })(draft.design), 'field');
  expect(undoEdit(draft)).toBeUndefined();
});

test('combining with an unchanged side gives the other side', () =>
  check(
    fc.property(steps, (edits) => {
      const base = designWith(5);
      const edited = after(base, edits);
      expect(combine(base, base, edited)).toEqual(edited);
      expect(combine(base, edited, base)).toEqual(edited);
    }),
  ));

test('combining keeps what either added, drops what either removed, and prefers my settings', () =>
  check(
    fc.property(steps, steps, (myEdits, theirEdits) => {
      const base = designWith(5);
      const [mine, theirs] = [after(base, myEdits), after(base, theirEdits)];
      const both = combine(base, mine, theirs);
      const expected = [...new Set([...idsOf(mine), ...idsOf(theirs)])].filter(
        (id) =>
          !idsOf(base).includes(id) || (idsOf(mine).includes(id) && idsOf(theirs).includes(id)),
      );
      expect(idsOf(both).sort()).toEqual(expected.sort());
      for (const { item, setting } of changesBetween(base, mine).filter(
        (change) => change.setting,
      )) {
        const kept = both.items.find(({ id }) => id === item.id) ?? item;
        expect(kept[setting]).toBe(item[setting]);
      }
    }),
  ));
