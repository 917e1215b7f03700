import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  cleanCode,
  distanceBetween,
  fields,
  foldForSearch,
  groupCode,
  problemWith,
  searchFor,
} from '../index.js';

test('a code is read however it is typed or pasted', () => {
  for (const typed of [
    'abcd 2345',
    ' ABCD-2345\n',
    'ＡＢＣＤ－２３４５',
    'https://crew.example/join/ABCD2345?x=1',
    'teamattendance://join/abcd2345',
    'Join Dress Code Crew 2027. Code: ABCD 2345. It expires soon.',
  ]) {
    assert.equal(cleanCode(typed), 'ABCD2345', typed);
  }
});

test('a code is found in anyone’s own words', () => {
  const messages = [
    'Hi, use @ to join us',
    'here is the code for the app: @',
    'Code - @',
    '[10:02] Office: @',
    'Hey team, next week we use @ then',
    'Thursday 2345 6789 ist meine Nummer, und @ für die App',
    'コードは@です',
    'Код приглашения — @.',
    'Amanhã use “@”, até 2027',
  ];
  for (const code of ['WT8B7CTW', 'KXWT7CTW', 'WTKB2345', 'QZKXWTMN']) {
    for (const written of [code, groupCode(code), groupCode(code).replace(' ', '-')]) {
      for (const message of messages) {
        const text = message.replace('@', written);
        assert.equal(cleanCode(text), code, text);
      }
    }
  }
  assert.equal(cleanCode('hey team wt8b 7ctw then'), 'WT8B7CTW');
  assert.equal(cleanCode('HEY TEAM WT8B 7CTW THEN'), 'WT8B7CTW');
  assert.equal(cleanCode('Use WT8B 7CTO please'), 'WT8B7CTO');
  assert.equal(cleanCode('Mia, take WT8B 7CTW 9XQ2 then', 12), 'WT8B7CTW9XQ2');
  assert.equal(cleanCode('https://crew.example/recover/WT8B7CTW9XQ2', 12), 'WT8B7CTW9XQ2');
});

test('a new e-mail address must be one that could exist', () => {
  for (const typed of [
    'x@example..com',
    'x,y@example.com',
    '.x@example.com',
    'x..y@example.com',
    'x@-example.com',
    'x@example,org.uk',
    '<x@example.com>',
  ]) {
    assert.equal(problemWith(fields.email, typed)?.reason, 'email:invalid', typed);
    assert.equal(fields.accountEmail(typed), typed);
  }
  for (const typed of [
    "o'neil+crew@mail.example.co.uk",
    'jörg@bäckerei.example',
    '山田@例え.jp',
    'a@b-c.de',
  ]) {
    assert.equal(fields.email(typed), typed);
  }
});

test('search ignores case, accents, width, kana and word order', () => {
  for (const [text, query] of [
    ['Baustelle Süd', 'SUD bau'],
    ['第２工区', '第2'],
    ['Hauptstraße', 'strasse'],
    ['ﾔﾏﾀﾞ', 'やまだ'],
    ['Участок', 'учас'],
    ['현장', '현'],
    ['İzmir', 'izmir'],
  ]) {
    assert.ok(searchFor(query)(foldForSearch(text)), query);
  }
  assert.equal(searchFor('north')(foldForSearch('South yard')), false);
});

test('fields take what people really type', () => {
  assert.equal(fields.email(' Mia＠Example.COM '), 'mia@example.com');
  assert.equal(fields.displayName('  Jose\u0301 \t Núñez '), 'José Núñez');
  assert.deepEqual(['8', '830', '8.30', '１７：３０', '5:30 pm', '12am'].map(fields.timeOfDay), [
    '08:00',
    '08:30',
    '08:30',
    '17:30',
    '17:30',
    '00:00',
  ]);
  assert.deepEqual(['−33,86', '51.5°', '', 12].map(fields.lat), [-33.86, 51.5, null, 12]);
  assert.deepEqual(['5:30 p.m.', '١٧:٣٠', '۱۷:۳۰'].map(fields.timeOfDay), Array(3).fill('17:30'));
  assert.deepEqual([fields.lat('–٣٣٫٥'), fields.closingDay('٢٥')], [-33.5, 25]);
  assert.equal(fields.timeZone('asia/tokyo'), 'Asia/Tokyo');
  assert.equal(fields.note('🚧'.repeat(1000)).length, 2000);
});

test('fields name what is wrong', () => {
  for (const [field, typed, reason] of [
    ['email', 'mia@example', 'email:invalid'],
    ['password', 'short', 'password:too_short'],
    ['password', 'é'.repeat(37), 'password:too_long'],
    ['siteName', ' \u3000', 'text:missing'],
    ['timeOfDay', '24:01', 'time:invalid'],
    ['timeOfDay', '8:5', 'time:invalid'],
    ['timeOfDay', '13 pm', 'time:invalid'],
    ['closingDay', 29, 'period:bad_closing_day'],
    ['lng', '181', 'longitude:invalid'],
    ['note', 'x'.repeat(1001), 'note:too_long'],
    ['timeZone', 'Mars/Olympus', 'zone:invalid'],
  ]) {
    assert.equal(problemWith(fields[field], typed).reason, reason);
  }
});

test('distance is by haversine, and blank without a position', () => {
  assert.equal(distanceBetween({ lat: 35, lng: 139 }, { lat: 35.0018, lng: 139 }), 200);
  assert.equal(distanceBetween({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 }), 222);
  assert.equal(distanceBetween({ lat: 35, lng: 139 }, { lat: null, lng: null }), null);
});
