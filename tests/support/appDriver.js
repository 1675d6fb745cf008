import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { finishAllClips, finishClips } from './playback';
import { advanceTime, pressControl, pressElement } from './renderApp';

const TALL_LAYOUT = { x: 0, y: 0, width: 390, height: 100_000 };
const LIST_BATCH_COUNT = 3;

export async function pressControls(...names) {
  for (const name of names) await pressControl(name);
}

export function pressVerbRow(verbId) {
  return pressElement(screen.getByTestId(`verb-${verbId}`));
}

/** Selects `optionName` in the radio group labelled `groupName`. */
export function selectOption(groupName, optionName) {
  const group = screen
    .getAllByLabelText(groupName)
    .find(({ props }) => props.role === 'radiogroup');
  return pressElement(within(group).getByRole('radio', { name: optionName }));
}

export const openLibrary = () => pressControl('Search verbs');

/** Opens a collection from Home. */
export const openCollection = (name) => pressControl(new RegExp(`^${name}, \\d+ verb`));

/** Opens the deck of a collection from Home. */
export async function openDeck(collectionName) {
  await openCollection(collectionName);
  await pressControl('Cards');
}

/** Gives the conjugation table a viewport that holds all its sections; Jest computes no layout. */
export async function layOutTable() {
  const table = screen.getByTestId('conjugation-table');
  fireEvent(table, 'layout', { nativeEvent: { layout: TALL_LAYOUT } });
  fireEvent(table, 'contentSizeChange', TALL_LAYOUT.width, TALL_LAYOUT.height);
  for (let index = 0; index < LIST_BATCH_COUNT; index += 1) await advanceTime();
}

export function getTextContent(element) {
  return typeof element === 'string' ? element : element.children.map(getTextContent).join('');
}

/** Returns the ids of the verb rows on the visible screen, in order. */
export function listVerbRowIds() {
  return screen.queryAllByTestId(/^verb-/).map(({ props }) => props.testID.slice('verb-'.length));
}

/** Returns the forms of the conjugation table, as one array per section. */
export function listTableForms() {
  return screen
    .getAllByTestId(/^section-/)
    .map((section) => within(section).getAllByTestId('form-text').map(getTextContent));
}

export const finishClipsInApp = (device, clipCount) =>
  act(() => finishClips(device.videoPlayer, clipCount));

export const finishAllClipsInApp = (device) => act(() => finishAllClips(device.videoPlayer));

export async function setOffline(device, isOffline) {
  act(() => device.setSwitches({ isOffline }));
  await advanceTime();
}

/** Resolves to the indexes of the `rows` in which anything rendered again during `action`. */
export async function findRerenderedRows(rows, action) {
  // React gives an element a new props object whenever its parent renders.
  const listProps = (row) => row.findAll(() => true).map((element) => element.props);
  const previousProps = new Set(rows.flatMap(listProps));
  await action();
  return [...rows.keys()].filter((index) =>
    listProps(rows[index]).some((props) => !previousProps.has(props)),
  );
}

/** A sheet's backdrop and its header button are both labelled "Close". */
export function closeSheet() {
  return pressElement(screen.getAllByRole('button', { name: 'Close' }).at(-1));
}
