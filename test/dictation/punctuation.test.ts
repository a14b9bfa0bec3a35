import { launch, wait } from '../support/app';

async function dictated(finals, settings = {}, before = null) {
  const app = await launch();
  await app.preferences.change(settings);
  const dictation = await app.dictate(before === null ? null : await app.write(before));
  await app.say(...finals.split('|'));
  return dictation.finish();
}

// A bar separates finals.
test.each([
  ['hello comma world period', 'Hello, world.'],
  ['hello|period|next', 'Hello. Next'],
  ['Hello, comma world. Period.', 'Hello, world.'],
  ['Hello.|Comma.|world', 'Hello, world'],
  ['periodic command example.com 3.5', 'Periodic command example.com 3.5'],
  ['see period.com and a comma-separated list', 'See period.com and a comma-separated list'],
  ['for a period of time', 'For a period of time'],
  ['for a|period of time', 'For a period of time'],
  ['the new line of shoes', 'The new line of shoes'],
  ['plan A period', 'Plan A.'],
  ['a comma b', 'A, b'],
  ['trial literal period', 'Trial period'],
  ['really question mark yes', 'Really? Yes'],
  ['one new line two', 'One\ntwo'],
  ['one period new|line two', 'One.\nTwo'],
  ['one new line|two', 'One\ntwo'],
  ['stop full stop go exclamation mark now exclamation point', 'Stop. Go! Now!'],
  ['first semicolon second period new paragraph third', 'First; second.\n\nThird'],
  ['see you at 5 p.m.|tomorrow', 'See you at 5 p.m. tomorrow'],
  ['see you at 5 p.m. period|bye', 'See you at 5 p.m. Bye'],
  ['done period iPhone next', 'Done. iPhone next'],
  ['I told him to stop dictation at noon', 'I told him to stop dictation at noon'],
  ['keep|scratch that itch', 'Keep scratch that itch'],
])('%j → %j', async (finals, expected) => {
  expect(await dictated(finals)).toBe(expected);
});

test.each([
  [
    'de-DE',
    'hallo Komma Welt Punkt wie geht es Fragezeichen neuer Absatz gut Ausrufezeichen',
    'Hallo, Welt. Wie geht es?\n\nGut!',
  ],
  ['de-DE', 'der Punkt ist klar Semikolon neue Zeile ja', 'Der Punkt ist klar;\nja'],
  ['de-DE', 'was ist das Fragezeichen', 'Was ist das?'],
  ['de-DE', 'ich lade dich ein Komma aber später', 'Ich lade dich ein, aber später'],
  ['fr-FR', 'bonjour virgule ça va point d’interrogation oui point', 'Bonjour, ça va\u00a0? Oui.'],
  ['fr-FR', 'le point de vue point-virgule bien', 'Le point de vue\u00a0; bien'],
  ['es-ES', 'hola coma el punto es claro punto y coma sí punto', 'Hola, el punto es claro; sí.'],
  ['it-IT', 'ciao virgola il punto è chiaro punto interrogativo', 'Ciao, il punto è chiaro?'],
  ['pt-BR', 'olá vírgula o ponto é claro ponto final nova linha sim', 'Olá, o ponto é claro.\nSim'],
  ['ja-JP', '明日は読点東京に行く句点改行|はい疑問符', '明日は、東京に行く。\nはい？'],
  ['ja-JP', 'はじまる|これから まる', 'はじまるこれから。'],
  ['ja-JP', '改行コードの話です句点', '改行コードの話です。'],
  ['ja-JP', '文には読点が多い', '文には読点が多い'],
  ['zh-CN', '你好|世界', '你好世界'],
])('in %s, %j → %j', async (locale, finals, expected) => {
  expect(await dictated(finals, { locale })).toBe(expected);
});

test('with the toggle off, the text and the commands are left alone', async () => {
  expect(
    await dictated('hello comma world|scratch that|stop dictation|on', {
      spokenPunctuation: false,
    }),
  ).toBe('hello comma world scratch that stop dictation on');
});

test.each([
  ['lower case,', 'period next', 'lower case,. Next'],
  ['Done.', 'next', 'Done. Next'],
  ['Done.', 'period next', 'Done. Next'],
  ['Items\n- ', 'milk', 'Items\n- milk'],
  ['brand new', 'line up', 'brand new line up'],
  ['old', 'scratch that|new', 'old new'],
])('an append leaves %j as it was', async (before, finals, expected) => {
  expect(await dictated(finals, {}, before)).toBe(expected);
});

describe('voice commands', () => {
  test('"scratch that" removes a phrase at a time, and Undo brings it back', async () => {
    const app = await launch();
    const dictation = await app.dictate();
    await app.say('one', 'two period', 'three', 'Scratch that.', 'scratch that');
    expect(dictation.live.getState().transcript).toMatchObject({ text: 'One', words: 1 });
    dictation.live.undoScratch();
    expect(await dictation.finish()).toBe('One two.');
  });

  test('a partial is obeyed once, after it has stood for a second', async () => {
    const app = await launch();
    const dictation = await app.dictate();
    await app.say('one', 'two');
    app.phone.partial('scratch that');
    await wait(999);
    expect(dictation.live.getState().transcript.text).toBe('One two');
    await wait(1);
    await app.say('scratch that');
    expect(await dictation.finish()).toBe('One');
  });

  test('Undo restores every word when "scratch that" was the start of a sentence', async () => {
    const app = await launch();
    const dictation = await app.dictate();
    await app.say('keep this period');
    app.phone.partial('scratch that');
    await wait(1200);
    await app.say('scratch that itch');
    dictation.live.undoScratch();
    expect(await dictation.finish()).toBe('Keep this. Scratch that itch');
  });

  test.each(['partial', 'final'])('"stop dictation" as a %s saves', async (kind) => {
    const app = await launch();
    await app.dictate();
    await app.say('buy milk');
    app.phone[kind]('stop dictation');
    await wait(1000);
    expect(await app.bodies()).toEqual(['Buy milk']);
    expect(app.phone.listening).toBe(false);
  });
});
