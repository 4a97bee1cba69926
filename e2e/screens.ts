// Every screen and sheet of the app, and how to reach each in the drill.
import { alertStrings } from '@storm/strings/alerts';
import { cellStrings } from '@storm/strings/cells';
import { evacuationStrings } from '@storm/strings/evacuation';
import { feedStrings } from '@storm/strings/feeds';
import { householdStrings } from '@storm/strings/household';
import { lightningStrings } from '@storm/strings/lightning';
import { mapStrings } from '@storm/strings/map';
import { reachStrings } from '@storm/strings/reach';
import { onboardingStrings } from '@storm/strings/onboarding';
import { prepareStrings } from '@storm/strings/prepare';
import { radarStrings } from '@storm/strings/radar';
import { shellStrings } from '@storm/strings/shell';
import { expect, openApp, TAMPA } from './fixtures.ts';
import { clearStretch, tapLayerAt } from './map.ts';

const EAST_OF_TAMPA = { lat: 27.95, lon: -82.3 };

const seen = (locator) => expect(locator.filter({ visible: true }).first()).toBeVisible();
const json = async (server, path) => (await fetch(`${server.url}${path}`)).json();

/** The steps that lead from one screen to the next. */
function stepsOn(page) {
  const shows = (text) => () => seen(page.getByText(text));
  const titled = (name) => () => seen(page.getByRole('heading', { name }));
  const firstUnder = (name) =>
    page.getByRole('heading', { name, exact: true }).locator('../..').getByRole('button').first();
  return {
    shows,
    titled,
    // As the browser's Forward button does it, which is far quicker than loading the app again.
    at: (path) => () =>
      page.evaluate((address) => {
        history.pushState(null, '', address);
        dispatchEvent(new PopStateEvent('popstate'));
      }, `/app${path}`),
    tab: (name) => () => page.getByRole('tab', { name, exact: true }).click(),
    press: (name) => () => page.getByRole('button', { name }).first().click(),
    flip: (name) => () => page.getByRole('switch', { name }).click(),
    pressUnder: (heading) => () => firstUnder(heading).click(),
    type: (text) => () => page.getByRole('textbox').fill(text),
    sheet: (name) => () => seen(page.getByRole('dialog', { name })),
    close: () => page.keyboard.press('Escape'),
    async holdMap() {
      const { x, y } = await clearStretch(page);
      await page.mouse.click(x, y, { button: 'right' });
    },
    tapOn: (layerId, point) => () => tapLayerAt(page, layerId, point, 12),
  };
}

/** Goes through the app in one page, and yields each screen's name while that screen shows. */
export async function* everyScreen(page, server, saved = {}) {
  const language = saved.language ?? 'en';
  const [alerts, evacuation, map] = [
    alertStrings[language],
    evacuationStrings[language],
    mapStrings[language],
  ];
  const [onboarding, prepare] = [onboardingStrings[language], prepareStrings[language]];
  const { tabs, settings } = shellStrings[language];
  const { unread } = feedStrings[language];
  const { sheets } = map;

  await server.settled();
  const [storm] = (await json(server, '/storms')).storms;
  const [{ lat, lon }] = (await json(server, '/cells')).cells;
  const places = [TAMPA, { ...TAMPA, id: 'boat', name: 'Boat', kind: 'pin', lat, lon }];
  const { at, tab, press, flip, pressUnder, type, shows, titled, sheet, close, holdMap, tapOn } =
    stepsOn(page);
  const start = (path, phone) => () => openApp(page, server, path, { saved, ...phone });

  const screens = {
    Welcome: [start('/onboarding', { places: [] }), titled(onboarding.location.title)],
    'Pick a city': [press(onboarding.location.decline), type('palm'), shows('Palm Bay')],
    'Allow notifications': [press('Palm Bay'), titled(onboarding.notifications.title)],
    Home: [press(onboarding.notifications.decline), titled(onboarding.home.title)],
    Household: [press(onboarding.home.noAddress), titled(onboarding.household.title)],
    Prepare: [start('/prepare', { places }), shows(prepare.imSafe)],
    Article: [at('/prepare/guide/generators'), titled(prepare.sources)],
    'Empty checklist': [at('/prepare/checklist'), shows(prepare.empty)],
    Kit: [press(prepare.kitOffer), shows(prepare.addKit)],
    Checklist: [press(prepare.addKit), shows(prepare.share)],
    Reorder: [press(prepare.reorder), titled(prepare.reorder)],
    Settings: [at('/settings'), titled(settings)],
    "A place's household": [at(`/places/household/${TAMPA.id}`), titled(householdStrings[language].title)],
    Notifications: [at('/settings/notifications'), () => seen(page.getByRole('switch'))],
    "A place's notifications": [at(`/settings/notifications/${TAMPA.id}`), titled('Tampa')],
    Reach: [at('/settings/reach'), titled(reachStrings[language].title)],
    'Add a place': [at('/places/add'), type('palm'), shows('Palm Bay')],
    Pin: [at('/places/pin'), () => seen(page.getByTestId('map'))],
    Tropics: [at('/storm'), shows(storm.name)],
    Storm: [press(storm.name), titled(storm.name)],
    Drive: [at('/drive'), type('atlanta'), press('Atlanta'), shows('WUFT')],
    'Family plan': [at('/plan'), shows('I-75')],
    Radio: [at('/radio'), shows('WMFE')],
    Feeds: [tab(tabs.feeds), shows(unread)],
    'Feed item': [press(unread), () => seen(page.getByRole('button', { expanded: true }))],
    Alerts: [tab(tabs.alerts), shows(alerts.levels.warning)],
    Alert: [pressUnder(alerts.inEffect), titled(alerts.fullText)],
    Evacuation: [at('/evacuation'), titled(evacuation.shelters)],
    Map: [tab(tabs.map), () => seen(page.getByTestId('map')), shows(radarStrings[language].national)],
    'Layers sheet': [press(map.layers), sheet(sheets.layers)],
    'Spot sheet': [close, holdMap, sheet(sheets.point)],
    'Alert sheet': [close, tapOn('alerts-fill', EAST_OF_TAMPA), sheet(sheets.alert)],
    'Surge sheet': [
      close,
      press(map.layers),
      flip(map.layerNames.surge),
      close,
      tapOn('evac-surge-fill', TAMPA),
      sheet(sheets.surge),
    ],
    'Zone sheet': [
      close,
      press(map.layers),
      flip(map.layerNames.zones),
      close,
      tapOn('evac-zones-fill', TAMPA),
      sheet(sheets.zone),
    ],
    'Shelter sheet': [tab(tabs.evacuation), pressUnder(evacuation.shelters), sheet(sheets.shelter)],
    'Route sheet': [tab(tabs.evacuation), pressUnder(evacuation.routes), sheet(sheets.route)],
    'Places sheet': [close, press(/^Tampa/), sheet(sheets.places)],
    Nearby: [press(/^Boat/), at('/nearby'), titled(cellStrings[language].title)],
    'Cell sheet': [pressUnder(cellStrings[language].title), sheet(sheets.cell)],
    'Strike sheet': [at('/nearby'), press(lightningStrings[language].goIndoors), sheet(sheets.strike)],
    'Text page': [() => page.goto(`${server.url}/text?q=tampa&lang=${language}`), titled('Tampa')],
  };
  for (const [name, steps] of Object.entries(screens)) {
    for (const step of steps) await step();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    yield name;
  }
}
