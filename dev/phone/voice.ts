import type { ConditionStore } from './conditions';
import type { SpeechStandIn } from './speechStandIn';

const TICK_MS = 100;
const TICKS_PER_WORD = 2;
const BREATH_TICKS = 6;
/** The quiet after which iOS 17 starts its text over. */
const LONG_BREATH_TICKS = 20;
const MEMO_SCRIPT =
  'this is what the simulated phone hears in a recording period\nit carries on after a long silence period';

export interface Voice {
  begin(isFile: boolean): void;
  hush(): void;
  say(text: string): void;
}

const utterancesOf = (script: string): string[][] =>
  script
    .split('\n')
    .map((line) => line.match(/\S+/g) ?? [])
    .filter((words) => words.length > 0);

/** A loudness from 0 to 1 that rises and falls like speech. */
export function speechLoudness(ms: number): number {
  return 0.15 + 0.85 * Math.abs(Math.sin(ms / 130) * Math.cos(ms / 470));
}

/** A simulated speaker. A run that follows another closely takes up the script where that one left it. */
export function createVoice(
  conditions: ConditionStore,
  output: Pick<SpeechStandIn, 'partial' | 'final' | 'end' | 'emit'>,
): Voice {
  let utterances: string[][] = [];
  let spoken = 0;
  let rest = 0;
  let hushedAt = -Infinity;
  let ticker: ReturnType<typeof setInterval> | undefined;

  function tick(isFile: boolean): void {
    const { os, autoSpeak } = conditions.getState();
    const [words] = utterances;
    if (words || autoSpeak)
      output.emit('volumechange', { value: words ? 10 * speechLoudness(Date.now()) : -2 });
    if (--rest > 0) return;
    if (!words) return isFile && autoSpeak ? output.end() : undefined;
    if (spoken < words.length) {
      rest = TICKS_PER_WORD;
      return output.partial(words.slice(0, ++spoken).join(' '));
    }
    utterances.shift();
    spoken = 0;
    rest = os === 'ios17' && !isFile ? LONG_BREATH_TICKS : BREATH_TICKS;
    if (os !== 'ios17') output.final(words.join(' '));
    if (os === 'android13' && isFile) output.emit('nomatch', null);
  }

  return {
    say: (text) => void utterances.push(...utterancesOf(text)),
    begin(isFile) {
      const { autoSpeak, script } = conditions.getState();
      const isRestart = Date.now() - hushedAt < TICK_MS;
      if (autoSpeak && (isFile || !isRestart))
        utterances = utterancesOf(isFile ? MEMO_SCRIPT : script);
      ticker = setInterval(() => tick(isFile), TICK_MS);
    },
    hush() {
      clearInterval(ticker);
      hushedAt = Date.now();
      utterances[0]?.splice(0, spoken);
      spoken = 0;
    },
  };
}
