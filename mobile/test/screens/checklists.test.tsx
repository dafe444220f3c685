import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { MAX_CHECKLIST_COUNT, MAX_CHECKLIST_ITEM_COUNT } from '@/domain/checklist';
import { checklistCollection } from '@/stores/collections';

import { buildChecklist } from '../helpers/builders';
import { enterText } from '../helpers/enter-text';
import { pressControl } from '../helpers/press-control';
import { renderApp } from '../helpers/render-app';

jest.mock('expo-haptics');

async function openChecklist(checklist = buildChecklist()): Promise<void> {
  await renderApp({ url: '/more/checklists', checklists: [checklist] });
  await pressControl('button', /^Kite day/);
}

async function openForm(checklist = buildChecklist()): Promise<void> {
  await openChecklist(checklist);
  await pressControl('button', 'Edit checklist');
}

function getItemTexts(): string[] | undefined {
  return checklistCollection.getValue()[0]?.items.map(({ text }) => text);
}

function getCheckbox(name: string) {
  return screen.getByRole('checkbox', { name });
}

describe('a checklist', () => {
  test('counts a checked item', async () => {
    await openChecklist();
    await pressControl('checkbox', 'Harness');
    expect(screen.getByText('1 of 3 packed')).toBeOnTheScreen();
  });

  test('triggers haptic feedback when an item is checked', async () => {
    jest.mocked(selectionAsync).mockClear();
    await openChecklist();
    await pressControl('checkbox', 'Harness');
    expect(selectionAsync).toHaveBeenCalled();
  });

  test('does not re-render the other rows when an item is checked', async () => {
    await openChecklist();
    const previousProps = getCheckbox('Pump').props;
    await pressControl('checkbox', 'Harness');
    expect(getCheckbox('Pump').props === previousProps).toBe(true);
  });

  test.each([
    ['moveUp', 'Harness', ['Harness', 'Kite', 'Pump']],
    ['moveDown', 'Harness', ['Kite', 'Pump', 'Harness']],
    ['moveUp', 'Kite', ['Kite', 'Harness', 'Pump']],
  ])('applies %s to %s', async (actionName, text, expectedTexts) => {
    await openChecklist();
    fireEvent(getCheckbox(text), 'accessibilityAction', { nativeEvent: { actionName } });
    expect(getItemTexts()).toEqual(expectedTexts);
  });

  test('adds pending text when the rider goes back', async () => {
    await openChecklist();
    await enterText('Add an item', ' Wax ');
    await act(async () => router.back());
    expect(getItemTexts()).toEqual(['Kite', 'Harness', 'Pump', 'Wax']);
  });

  test('asks before discarding pending text that is too long', async () => {
    await openChecklist();
    await enterText('Add an item', 'x'.repeat(81));
    expect(screen.getByText('Shorten this item to 80 characters.')).toBeOnTheScreen();
    await act(async () => router.back());
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('rejects an item over the limit', async () => {
    await openChecklist(buildChecklist({}, Array(MAX_CHECKLIST_ITEM_COUNT).fill('Fin')));
    await enterText('Add an item', 'Wax');
    await pressControl('button', 'Add');
    expect(screen.getByText('A checklist holds up to 100 items.')).toBeOnTheScreen();
    expect(getItemTexts()).toHaveLength(MAX_CHECKLIST_ITEM_COUNT);
  });
});

describe('the form', () => {
  test('rejects a checklist without an item', async () => {
    await renderApp({ url: '/checklist/new' });
    await enterText('Name', 'Kite day');
    await pressControl('button', 'Save checklist');
    expect(screen.getByText('Add at least one item to save this checklist.')).toBeOnTheScreen();
    expect(checklistCollection.getValue()).toEqual([]);
  });

  test('renames the checklist', async () => {
    await openForm();
    await enterText('Name', 'Wing day');
    await pressControl('button', 'Save checklist');
    expect(screen.getByRole('heading', { name: 'Wing day' })).toBeOnTheScreen();
  });

  test('keeps a renamed item checked', async () => {
    await openChecklist();
    await pressControl('checkbox', 'Kite');
    await pressControl('button', 'Edit checklist');
    await enterText('Item 1', 'Wing');
    await pressControl('button', 'Save checklist');
    expect(getCheckbox('Wing')).toBeChecked();
  });

  test('deletes an item', async () => {
    await openForm();
    await pressControl('button', 'Delete item 2');
    await pressControl('button', 'Save checklist');
    expect(getItemTexts()).toEqual(['Kite', 'Pump']);
  });

  test('explains why the last item cannot be deleted', async () => {
    await openForm(buildChecklist({}, ['Kite']));
    await pressControl('button', 'Delete item 1');
    expect(screen.getByText(/needs at least one item/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Item 1')).toHaveDisplayValue('Kite');
  });

  test('returns to the list after deleting the checklist', async () => {
    await openForm();
    await pressControl('button', 'Delete checklist');
    await pressControl('button', 'Delete');
    expect(screen).toHavePathname('/more/checklists');
    expect(screen.getByText('Leave nothing behind')).toBeOnTheScreen();
  });

  test('removes a deleted checklist from the navigation history', async () => {
    await openForm();
    await pressControl('button', 'Delete checklist');
    await pressControl('button', 'Delete');
    await act(async () => router.back());
    expect(screen).toHavePathname('/more');
  });

  test('states the checklist limit once it is reached', async () => {
    const checklists = Array.from({ length: MAX_CHECKLIST_COUNT }, (_, index) =>
      buildChecklist({ id: String(index) }),
    );
    await renderApp({ url: '/checklist/new', checklists });
    expect(screen.getByText(/You have 30 checklists/)).toBeOnTheScreen();
  });
});
