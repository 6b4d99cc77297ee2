import assert from 'node:assert/strict';
import { test } from 'node:test';
import { localMoment, nextTrainingHour, readTimeOfDay } from '@fourte/rules/basics/timeOfDay';
import { calendarEventSchema } from '@fourte/rules/schemas/calendarEvent';
import { check } from '@fourte/rules/schemas/check';

process.env.TZ = 'America/New_York';

const NOW = Date.parse('2027-03-13T15:00:00Z');
const plan = (day, time) => check(calendarEventSchema(NOW), { day, time });

test('reads a time in the ways that people type it', () => {
  for (const typed of ['6:30 PM', ' 6.30pm ', '630p', '6:30 p.m.', '18:30', '1830', '18h30']) {
    assert.deepEqual(readTimeOfDay(typed), [18 * 60 + 30], typed);
  }
  assert.deepEqual(['12am', '12 PM', '06:30', '0:15'].flatMap(readTimeOfDay), [0, 720, 390, 15]);
});

test('reads back every time as the app writes it', () => {
  const clock = new Intl.DateTimeFormat('en-US', { hour: 'numeric', minute: '2-digit' });
  for (let minutes = 0; minutes < 24 * 60; minutes += 1) {
    assert.deepEqual(readTimeOfDay(clock.format(localMoment('2027-01-07', minutes))), [minutes]);
  }
});

test('a time that is unclear, impossible or past gets a message that names the cause', () => {
  const messageFor = (time) => plan('2027-03-13', time).problems[0].message;
  assert.equal(messageFor('6:30'), 'Add AM or PM.');
  assert.match(messageFor('9:00 AM'), /has passed/);
  for (const typed of ['', 'soon', '24:00', '6:60 pm', '13 am', '6:3 pm']) {
    assert.equal(messageFor(typed), 'Enter a time like 6:30 PM.', typed);
  }
});

test('a class is planned by her own clock, also on the day that it changes', () => {
  assert.equal(plan('2027-03-13', '6 pm').value.start.toISOString(), '2027-03-13T23:00:00.000Z');
  assert.equal(plan('2027-03-14', '6 pm').value.start.toISOString(), '2027-03-14T22:00:00.000Z');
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
