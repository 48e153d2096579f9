import fc from 'fast-check';
import { addNewestPage, addOlderPage, EMPTY_TIMELINE, mergeTimelines, truncateTimeline } from './timeline';

const LIMIT = 4;
const buildEntry = (seq, groupId = 'g') => ({ id: `${groupId}_${seq}`, groupId, seq, at: seq });
const buildTimeline = (groupId, seqs, hasOlder) => ({
  entries: seqs.map((seq) => buildEntry(seq, groupId)),
  hasOlder,
});

test('a timeline stays a gapless prefix of the server entries under any sequence of operations', () => {
  const operation = fc.oneof(fc.constantFrom('loadOlderEntries', 'truncate'), fc.nat(2 * LIMIT));
  fc.assert(
    fc.property(fc.array(operation, { maxLength: 30 }), (operations) => {
      const serverEntries = [];
      let timeline = EMPTY_TIMELINE;
      for (const step of operations) {
        if (step === 'truncate') timeline = truncateTimeline(timeline, 3, Infinity);
        else if (step === 'loadOlderEntries') {
          const page = serverEntries.slice(timeline.entries.length).slice(0, LIMIT);
          timeline = addOlderPage(timeline, page, LIMIT);
        } else {
          for (let count = 0; count < step; count++)
            serverEntries.unshift(buildEntry(serverEntries.length + 1));
          const page = serverEntries.filter(({ seq }) => seq > timeline.syncedSeq).slice(0, LIMIT);
          timeline = addNewestPage(timeline, page, LIMIT);
        }
        const expectedCount = timeline.hasOlder ? timeline.entries.length : serverEntries.length;
        expect(timeline.entries).toEqual(serverEntries.slice(0, expectedCount));
      }
    }),
  );
});

test('addNewestPage does not duplicate the entries of a repeated snapshot', () => {
  const first = addNewestPage(EMPTY_TIMELINE, [buildEntry(1)], LIMIT);
  expect(addNewestPage(first, [buildEntry(2), buildEntry(1)], LIMIT).entries).toEqual([
    buildEntry(2),
    buildEntry(1),
  ]);
});

test('truncateTimeline stops at the length limit', () => {
  expect(truncateTimeline(buildTimeline('g', [3, 2, 1], false), 100, 10)).toEqual(
    buildTimeline('g', [3], true),
  );
});

test('mergeTimelines omits the period in which another group has unloaded entries', () => {
  const merged = mergeTimelines([buildTimeline('busy', [9, 7], true), buildTimeline('quiet', [8, 2], false)]);
  expect(merged.map(({ id }) => id)).toEqual(['busy_9', 'quiet_8', 'busy_7']);
});
