import { millisecondsInDay } from 'date-fns/constants';
import { CLOSED_CODE, DRIVING_BAN_CODE } from './road-codes';

interface NoticeFields {
  code: string;
  texts: string[];
  /** The time from the export until the notice expires; null when either is unknown. */
  remainingValidityMs: number | null;
}

/** The start of a sentence that closes a whole road, bridge or tunnel, as opposed to a lane or a junction. */
const CLOSURE_PATTERNS = [
  /^(the )?(road|bridge|tunnel) (is |remains |has been |will be )?(now |still |\w+ly )?(closed|impassable)\b/,
  /^(vegur(inn)?|veginum|brú(in|nni)?|göng(in|unum)?) (er |eru |hefur verið |verður |verða )?(nú |enn |áfram |tímabundið )?(lok[au]ð|ófær|farin+ í sundur)/,
];

/** Limits a closure to a class of road users, a lane or a direction. */
const PARTIAL_CLOSURE_PATTERNS = [
  /(?<!due )\b(to|for) (?!all |motor |vehicles$)(\S+ ){0,2}(vehicles|cars|lorries|trucks|buses|trailers|cyclists|pedestrians)\b/,
  /\b(vehicles (over|above|weighing)|(?<!due )to heavy traffic|one (lane|direction))\b/,
  /(vöru|flutninga|fólks|smá|hóp)(bíl(um|a)|bifreið(um|ar))( |,|$)|(þung|stór|stærri)\S* (ökutæk|bíl|umferð)/,
  /(ökutækjum|bílum) yfir|fyrir (gangandi|hjólandi)|aðra áttina/,
];

/** Limits a closure to a later time or to a part of the day. */
const SCHEDULED_CLOSURE_PATTERNS = [
  /\b(will be closed|at night|overnight|nightly|tonight|tomorrow|weekdays|weekends)\b/,
  /\b(between|from|at) \d+(:\d\d| ?[ap]m\b)/,
  /verð(ur|a) lok| (á nóttunni|að næturlagi|í nótt|í kvöld|á morgun|á virkum dögum|um helgar|(milli|frá) kl\b)/,
];

/** A notice of a two-hour closure can stay valid for a week, which is too long to avoid the road. */
const MAX_SCHEDULED_VALIDITY_MS = millisecondsInDay;

/** A sentence ends with punctuation, and a leading place name with a colon. */
const SENTENCE_SEPARATOR_PATTERN = /[.!;\n]|: /;

function matchesAnyPattern(sentence: string, patterns: RegExp[]): boolean {
  return patterns.some((pattern) => pattern.test(sentence));
}

/**
 * Some closures have the code of their cause, such as water damage, and are stated only in the text. The feed has
 * no start times, so a scheduled closure applies immediately: the phone may be offline when it starts.
 */
export function isClosureNotice({ code, texts, remainingValidityMs }: NoticeFields): boolean {
  if (code === DRIVING_BAN_CODE || code === CLOSED_CODE) return true;
  const expiresSoon = remainingValidityMs !== null && remainingValidityMs <= MAX_SCHEDULED_VALIDITY_MS;
  return texts
    .flatMap((text) => text.toLowerCase().split(SENTENCE_SEPARATOR_PATTERN))
    .map((sentence) => sentence.trim())
    .filter((sentence) => matchesAnyPattern(sentence, CLOSURE_PATTERNS))
    .filter((sentence) => !matchesAnyPattern(sentence, PARTIAL_CLOSURE_PATTERNS))
    .some((sentence) => expiresSoon || !matchesAnyPattern(sentence, SCHEDULED_CLOSURE_PATTERNS));
}
