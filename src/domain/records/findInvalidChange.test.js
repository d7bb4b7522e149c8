import {
  createCheck,
  createData,
  createTask,
} from '../../../__tests__/support/records';
import { findInvalidChange } from './findInvalidChange';

const [first, second] = [createTask(), createTask()];
const data = createData({ tasks: [first, second] });

test('names the field of an edited record', () => {
  const tasks = [first, { ...second, dueTime: '25:00' }];

  expect(findInvalidChange({ tasks }, data)).toMatchObject({
    code: 'taskInvalid',
    fieldName: 'dueTime',
  });
});

test('names a field that a new record lacks', () => {
  const habitChecks = [createCheck(first, undefined)];

  expect(findInvalidChange({ habitChecks }, data).fieldName).toBe('date');
});

test('checks a record that is inserted before others', () => {
  const tasks = [createTask({ priority: 9 }), first, second];

  expect(findInvalidChange({ tasks }, data).fieldName).toBe('priority');
});

test('names a field that contradicts another', () => {
  const tasks = [{ ...first, status: 'done' }, second];

  expect(findInvalidChange({ tasks }, data).fieldName).toBe('completedAt');
});

test('lets a record with an invalid stored value be edited elsewhere', () => {
  const damagedTask = createTask({ dueTime: 'noon' });
  const storedData = createData({ tasks: [first, damagedTask] });
  const tasks = [{ ...damagedTask, title: 'New' }];

  expect(findInvalidChange({ tasks }, storedData)).toBeNull();
});
