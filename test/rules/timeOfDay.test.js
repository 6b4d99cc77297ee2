import assert from 'node:assert/strict';
import { test } from 'node:test';
import { localMoment, localTime, nextTrainingHour } from '@fourte/rules/basics/timeOfDay';
import { calendarEventSchema } from '@fourte/rules/schemas/calendarEvent';
import { check } from '@fourte/rules/schemas/check';

process.env.TZ = 'America/New_York';

const NOW = Date.parse('2027-03-13T15:00:00Z');
const eventAt = (day, time) => check(calendarEventSchema(NOW), { day, time });

test('every time of day comes back from its moment', () => {
  for (let minutes = 0; minutes < 24 * 60; minutes += 1) {
    const moment = new Date(2027, 0, 7, 0, minutes);
    assert.deepEqual(localMoment('2027-01-07', localTime(moment)), moment);
  }
});

test('a time that is missing, impossible or past gets a message that names the cause', () => {
  const messageFor = (time) => eventAt('2027-03-13', time).problems[0].message;
  assert.match(messageFor('09:00'), /has passed/);
  for (const time of [null, '', 'soon', '24:00', '06:60']) {
    assert.equal(messageFor(time), 'Choose a time.');
  }
});

test('a class is planned by her own clock, also on the day that it changes', () => {
  assert.equal(
    eventAt('2027-03-13', '18:00').value.start.toISOString(),
    '2027-03-13T23:00:00.000Z',
  );
  assert.equal(
    eventAt('2027-03-14', '18:00').value.start.toISOString(),
    '2027-03-14T22:00:00.000Z',
  );
});

test('the proposed time is the next full hour, or the coming morning at night', () => {
  for (const [opened, proposed] of [
    ['2027-01-07T09:20', '2027-01-07T10:00'],
    ['2027-01-07T20:59', '2027-01-07T21:00'],
    ['2027-01-07T21:00', '2027-01-08T07:00'],
    ['2027-03-13T23:30', '2027-03-14T07:00'],
    ['2027-01-08T02:10', '2027-01-08T07:00'],
  ]) {
    assert.deepEqual(nextTrainingHour(Date.parse(opened)), new Date(proposed), opened);
  }
});
