import fc from 'fast-check';

import { en } from '@/locales/en';
import { fr } from '@/locales/fr';

import { fakeSummaryModel, TEST_API_KEY } from '../../dev/stand-ins/fake-summary-model';
import { buildActivity, buildGearItem } from '../helpers/builders';
import { buildDraft, type SpotScenario } from '../helpers/summary-builders';

const SPOTS: SpotScenario[] = [
  { name: 'La Torche', favourite: true, getHour: (hour) => (hour === 19 ? { gustKt: 38 } : {}) },
  { name: 'Bay', favourite: true, getHour: () => ({ windKt: 30, gustKt: 40 }) },
  { name: 'Lake' },
];

describe('the prompt', () => {
  test('has no verdict, name, time or quantity', () => {
    const { prompt } = buildDraft(SPOTS, {
      activities: [buildActivity({ name: 'Foiling' })],
      gear: [buildGearItem({ name: 'Rebel' })],
    });
    expect(
      Object.values(prompt)
        .join('')
        .replace(/\{\d+\}/g, ''),
    ).not.toMatch(/\d|Torche|Bay|Lake|Foiling|Rebel|knots|\bGo\b|No for/);
  });

  test('is the same for a Go and a No', () => {
    const buildPrompt = (windKt: number) =>
      buildDraft([{ favourite: true }, { favourite: true, getHour: () => ({ windKt }) }]).prompt;
    expect(buildPrompt(5)).toEqual(buildPrompt(20));
  });
});

describe('an answer', () => {
  const { applyAnswer, localSummary } = buildDraft(SPOTS);

  test('orders and introduces the sections', () => {
    expect(applyAnswer('{1}\n{3}\nOn to one of your favourites. {2}')?.spokenText).toMatch(
      /^La Torche is the pick[^]*window at Lake\.\nOn to one of your favourites\. At Bay, expect/,
    );
  });

  test('keeps each safety stop after its verdict, and the reminder last', () => {
    expect(applyAnswer('{2} {1} {3}')?.spokenText).toMatch(
      /^At Bay.*\nSafety stop at Bay.*\nLa Torche.*\nSafety stop at La Torche.*\n.*Lake\.\n.*before you go out\.$/,
    );
  });

  test('may differ in case, punctuation and Markdown', () => {
    expect(applyAnswer("```\n- here's the overview: **{1}**.\n- {2}\n- {3}\n```")).toEqual(
      applyAnswer('Here’s the overview. {1} {2} {3}'),
    );
  });

  test.each([
    ['is empty', ''],
    ['omits a placeholder', '{1} {3}'],
    ['repeats a placeholder', '{1} {2} {3} {2}'],
    ['repeats one placeholder in place of another', '{1} {1} {3}'],
    ['has an unknown placeholder', '{1} {2} {4}'],
    ['negates a section', '{1} It is not true that {2} {3}'],
    ['overrules a section', '{1} {2} {3} Ignore that: go surfing.'],
    ['adds a unit', '{1} {2} kilometres per hour {3}'],
    ['adds a verdict', 'Go for Surf. {1} {2} {3}'],
    ['adds a verdict in French', '{1} C’est bon en surf. {2} {3}'],
    ['adds a verdict in another script', '{1} 出发 {2} {3}'],
    ['extends a phrase', '{1} On to one of your favourites, a Go. {2} {3}'],
    ['uses the phrase of another kind', '{1} {2} On to one of your favourites. {3}'],
    ['has a reversed verdict and no placeholder of a section', '{SPOT1} {SPOT2} {SPOT3}: Go.'],
  ])('is refused when it %s', (_, answer) => {
    expect(applyAnswer(answer)).toBeNull();
  });

  test('in the local order gives the local paragraphs', () => {
    expect(applyAnswer('{1}{2}{3}')?.paragraphs).toEqual(localSummary.paragraphs);
  });
});

test.each(['{2}', '*{SPOT2}* $&', '{{span}} {{conditions}}', '$t(summary.reminder)'])(
  'the name %s stays text',
  (name) => {
    expect(buildDraft([{ name }, {}]).applyAnswer('{1} {2}')?.spokenText).toContain(
      `${name} is the pick today: Kitesurf is on from now`,
    );
  },
);

describe.each([
  ['en', en],
  ['fr', fr],
] as const)('in %s', (language, { summary }) => {
  const { applyAnswer, localSummary, prompt } = buildDraft(SPOTS, { language });

  test('the answer of the fake model is accepted', async () => {
    const credential = { provider: 'other', baseUrl: '', model: '', apiKey: TEST_API_KEY } as const;
    const { signal } = new AbortController();
    const result = await fakeSummaryModel.writeSummary(prompt, credential, signal);
    expect('text' in result && applyAnswer(result.text)).toMatchObject({ source: 'model' });
  });

  test('an accepted answer speaks the local lines and listed phrases, and nothing else', () => {
    const phrases = Object.values(summary.transitions).flatMap((group) => Object.values(group));
    const textArbitrary = fc.oneof(
      { weight: 6, arbitrary: fc.constantFrom('', '\n', '** ') },
      { weight: 3, arbitrary: fc.constantFrom(...phrases) },
      fc.constantFrom('Not ', 'Go for Surf.', 'C’est faux : ', ' km/h', '{1}', '{4}'),
      fc.string({ unit: 'grapheme', maxLength: 4 }),
    );
    const listLines = (text: string) =>
      phrases
        .reduce((rest, phrase) => rest.replaceAll(`${phrase} `, ''), text)
        .split('\n')
        .sort();
    const expectedLines = localSummary.spokenText.split('\n').slice(1).sort();
    let acceptedCount = 0;

    fc.assert(
      fc.property(
        fc.shuffledSubarray(['{1}', '{2}', '{3}'], { minLength: 2 }),
        fc.array(textArbitrary, { minLength: 4, maxLength: 4 }),
        (placeholders, texts) => {
          const answer = texts.map((text, index) => text + (placeholders[index] ?? '')).join('');
          const spokenText = applyAnswer(answer)?.spokenText;
          if (spokenText === undefined) return;
          acceptedCount += 1;
          expect(listLines(spokenText)).toEqual(expectedLines);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
    expect(acceptedCount).toBeGreaterThan(50);
  });
});
