import { getTranslator } from '../../locales';
import { createResource } from '../../test/fixtures';
import {
  createFormValues,
  parseFormValues,
  renameEquipment,
  suggestResource,
  validateFormValues,
} from './resourceForm';
import { createNameSequence, incrementName } from './resourceNames';

const { t } = getTranslator('en');

const createDesks = (...names) => names.map((name) => createResource({ id: name, name }));
const createValues = (changes) => ({ ...createFormValues(createResource()), ...changes });

function suggestName(resources, options) {
  return suggestResource({ type: 'desk', level: 4, resources, ...options }, t).name;
}

describe('names', () => {
  test.each([
    ['Desk 4.12', 'Desk 4.13'],
    ['Desk 4.09', 'Desk 4.10'],
    ['Desk 4.99', 'Desk 4.100'],
    ['A-007', 'A-008'],
    ['Window', 'Window 2'],
  ])('%j is followed by %j', (name, expectedName) => {
    expect(incrementName(name)).toBe(expectedName);
  });

  test('a sequence skips the names in use', () => {
    expect(createNameSequence('A1', 3, createDesks('A2'))).toEqual(['A1', 'A3', 'A4']);
  });

  test('the first desk is numbered after the level', () => {
    expect(suggestName([])).toBe('Desk 4.01');
  });

  test('the suggestion continues the highest number', () => {
    expect(suggestName(createDesks('Desk 4.9', 'Desk 4.12', 'Corner'))).toBe('Desk 4.13');
  });

  test('the suggestion continues the last placed or renamed desk', () => {
    const desks = createDesks('Desk 4.12', 'Lab 1');
    expect(suggestName(desks, { lastResourceId: 'Lab 1' })).toBe('Lab 2');
  });

  test('each type is numbered separately', () => {
    expect(suggestName(createDesks('Desk 4.12'), { type: 'room' })).toBe('Room 4.01');
  });

  test.each([
    [{ name: 'Equipment 4.01', equipmentType: null }, 'Locker 4.01'],
    [{ name: 'Printer 2', equipmentType: 'printer' }, 'Locker 2'],
    [{ name: 'Printer by the lifts', equipmentType: 'printer' }, 'Printer by the lifts'],
  ])('as a locker, %j is named %j', (values, expectedName) => {
    expect(renameEquipment(values, 'locker', t)).toBe(expectedName);
  });
});

describe('form values', () => {
  test('a typed attribute is kept without pressing the add button', () => {
    const values = createValues({ attributes: ['quiet'], attributeText: ' Window seat ' });
    expect(parseFormValues(values).attributes).toEqual(['quiet', 'Window seat']);
  });

  test('a repeated attribute is dropped in any case', () => {
    const values = createValues({ attributes: ['quiet'], attributeText: 'Quiet' });
    expect(parseFormValues(values).attributes).toEqual(['quiet']);
  });

  test('only equipment has an equipment type', () => {
    const values = createValues({ type: 'room', equipmentType: 'printer' });
    expect(parseFormValues(values).equipmentType).toBeNull();
  });

  test('the hidden capacity of equipment is not validated', () => {
    const values = createValues({ type: 'equipment', capacityText: '' });
    expect(validateFormValues(values, t).capacityText).toBeFalsy();
  });

  test('more than 20 attributes are refused', () => {
    const attributes = Array.from({ length: 21 }, (_, index) => `Feature ${index}`);
    expect(validateFormValues(createValues({ attributes }), t).attributes).toMatch('at most 20');
  });
});
