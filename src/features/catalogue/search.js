import { mapInBatches } from '../../utils/mapInBatches';
import { normalizeText, removeTilde, stripAccents } from '../../utils/text';
import { listMeanings } from '../conjugation/translations';

// Subject pronouns, clitics and "no", which learners type before a form: "no te levantes".
const FORM_PREFIX_PATTERN =
  /^((yo|tu|el|ella|usted|nosotr[oa]s|vosotr[oa]s|ell[oa]s|ustedes|no|me|te|se|nos|os) )+/;
// The infinitive marker, reflexive pronoun or gloss that learners leave out of a meaning.
const MEANING_AFFIX_PATTERN = /^(to|sich|se) |^s['’]|-se$| \(.*\)$/g;
const RANK_COUNT = 6;

function foldText(text) {
  return stripAccents(normalizeText(text).toLowerCase())
    .replace(/ß/g, 'ss')
    .replace(/œ/g, 'oe')
    .replace(/’/g, "'");
}

// Terms are joined as "|a|b|", so that one native substring search tests all of them.
const joinTerms = (terms) => foldText(`|${terms.join('|')}|`);

function createEntry(summary, language) {
  const infinitive = foldText(summary.infinitive);
  const forms = joinTerms(summary.searchForms);
  const meanings = listMeanings(summary, language);
  const bareMeanings = meanings.map((meaning) => meaning.replace(MEANING_AFFIX_PATTERN, ''));
  return {
    summary,
    meanings: joinTerms([...meanings, ...bareMeanings]),
    withTilde: { infinitive, forms },
    withoutTilde: { infinitive: removeTilde(infinitive), forms: removeTilde(forms) },
  };
}

/** Resolves to the index of `summaries`, with their meanings in `language`. */
export function buildSearchIndex(summaries, language) {
  return mapInBatches(summaries, (summary) => createEntry(summary, language));
}

function parseQuery(input) {
  const text = foldText(input.replace(/[|¿?¡!.,]/g, ' '));
  const form = text.replace(FORM_PREFIX_PATTERN, '');
  return {
    text,
    // "n" finds "ñ", for keyboards without it, but "ñ" finds only itself.
    spelling: text.includes('ñ') ? 'withTilde' : 'withoutTilde',
    exactMeaning: `|${text}|`,
    meaningStart: `|${text}`,
    meaningWordStart: ` ${text}`,
    exactForm: `|${form}|`,
    formStart: `|${form}`,
  };
}

/** Returns the rank of `entry`, 0 being the best, or null when it does not match. */
function rankEntry(entry, query) {
  const { infinitive, forms } = entry[query.spelling];
  const { meanings } = entry;
  if (entry.withTilde.infinitive === query.text) return 0;

  const hasForm = forms.includes(query.formStart);
  const hasMeaning = meanings.includes(query.meaningStart);
  if (infinitive === query.text || (hasMeaning && meanings.includes(query.exactMeaning))) return 1;
  if (hasForm && forms.includes(query.exactForm)) return 2;
  if (infinitive.startsWith(query.text)) return 3;
  if (hasMeaning || meanings.includes(query.meaningWordStart)) return 4;
  return hasForm ? 5 : null;
}

/** Returns the summaries that match `input`, best first and otherwise in the index's order. */
export function searchIndex(index, input) {
  const query = parseQuery(input);
  if (query.text === '') return index.map((entry) => entry.summary);

  const summariesByRank = Array.from({ length: RANK_COUNT }, () => []);
  for (const entry of index) {
    const rank = rankEntry(entry, query);
    if (rank !== null) summariesByRank[rank].push(entry.summary);
  }
  return [].concat(...summariesByRank);
}
