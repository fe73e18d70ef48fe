import { expect, test as base } from '@playwright/test';
import { LANGUAGES } from '@galet/contract/language';
import { Album } from './Album';
import { SCREENS, type Visit } from './screens';
import { see } from './steps';
import { Visitor, type Step } from './Visitor';

const test = base.extend<object, { visitors: Visitor[] }>({
  visitors: [
    async ({ browser }, provide) =>
      provide(
        await Promise.all(
          LANGUAGES.map(language => Visitor.arrive(browser, language)),
        ),
      ),
    { scope: 'worker' },
  ],
});

/** States in the order that one phone goes through them. */
type Tour = Record<string, Step[]>;

const goOffline: Step = visitor => visitor.set({ network: 'offline' });
const goOnline: Step = visitor => visitor.set({ network: 'online' });

function toursOf({ as = 'middle', path, reads, views, empty }: Visit) {
  const reach = (who = as): Step[] => [
    visitor => visitor.enterAs(who),
    ...path,
  ];
  const backOnline = Object.entries(views ?? {}).map(([state, steps]) => [
    state,
    [goOnline, ...steps],
  ]);
  const tours: Tour[] = [
    {
      loaded: reach(),
      offline: [goOffline],
      ...Object.fromEntries(backOnline),
    },
  ];
  if (empty) {
    tours.push({ empty: reach('newcomer'), ...empty });
  }
  if (reads) {
    tours.push({
      loading: [visitor => visitor.stall(reads), ...reach()],
      error: [visitor => visitor.failStalled(), see('state.errorTitle')],
      unsaved: [goOffline],
    });
  }
  return tours;
}

for (const [screen, visit] of Object.entries(SCREENS)) {
  test(screen, async ({ visitors, page }) => {
    const album = new Album(screen);
    await album.clear();
    for (const visitor of visitors) {
      for (const tour of toursOf(visit)) {
        await visitor.startAfresh();
        for (const [state, steps] of Object.entries(tour)) {
          await visitor.follow(steps);
          await album.add(state, visitor);
        }
      }
    }
    await album.drawContactSheet(page);
    expect(album.flaws).toEqual([]);
  });
}
