import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { transcribePhrase, transcribeText } from './transcribeText.js';

const TRANSCRIPTIONS_BY_TOPIC = {
  'stress pairs': {
    hablo: '"a.Blo',
    habló: 'a."Blo',
    hablara: 'a."Bla.4a',
    hablará: 'a.Bla."4a',
    continuo: 'kon."ti.nu_^o',
    continúo: 'kon.ti."nu.o',
    continuó: 'kon.ti."nu_^o',
    río: '"ri.o',
    rio: '"rjo',
  },
  'words that Pico mispronounces as plain text': {
    fuimos: '"fu_^i.mos',
    estoy: 'es."toj',
    sentaos: 'sen."ta.os',
    hui: '"u_^i',
    averigüé: 'a.Be.4i."Gu_^e',
    sal: '"sal',
  },
  'default stress': {
    hablan: '"a.Blan',
    hablas: '"a.Blas',
    hablar: 'a."Bla4',
    hablad: 'a."BlaD',
    robots: 'ro."Bots',
  },
  'diphthongs and hiatus': {
    hablabais: 'a."Bla.Bajs',
    averiguáis: 'a.Be.4i."Gu_^ajs',
    huíais: '"u_^i.ajs',
    reíos: 're."i.os',
    leer: 'le."e4',
    causa: '"kau_^.sa',
    ciudad: 'Tju."DaD',
    muy: '"mu_^i',
    prohíbo: 'p4o."i.Bo',
    vihuela: 'bi."u_^e.la',
  },
  consonants: {
    cocer: 'ko."Te4',
    busqué: 'bus."ke',
    sigue: '"si.Ge',
    gente: '"xen.te',
    chillo: '"t_Si.Lo',
    soñar: 'so."Ja4',
    leyó: 'le."j\\o',
    hielo: '"j\\e.lo',
    pero: '"pe.4o',
    perro: '"pe.ro',
    sonreír: 'son.re."i4',
    subrayar: 'suB.ra."j\\a4',
    explico: 'eks."pli.ko',
    deshacer: 'de.sa."Te4',
    construir: 'kons."t4u_^i4',
    psicólogo: 'si."ko.lo.Go',
  },
  allophones: {
    tengo: '"teN.go',
    envío: 'em."bi.o',
    vaya: '"ba.j\\a',
    'yo vaya': '"j\\o "Ba.j\\a',
    'él da': '"el "da',
    'han visto': '"am "bis.to',
  },
  'words in -mente': {
    rápidamente: '"ra.pi.Da "men.te',
    normalmente: 'no4."mal "men.te',
    comente: 'ko."men.te',
    experimente: 'eks.pe.4i."men.te',
    incremente: 'iN.k4e."men.te',
  },
  'unstressed words': {
    'no te levantes': '"no te le."Ban.tes',
    'él se va': '"el se "Ba',
    'el pan y la sal': 'el "pan i la "sal',
    'me lo': 'me "lo',
  },
};

for (const [topic, transcriptions] of Object.entries(TRANSCRIPTIONS_BY_TOPIC)) {
  describe(topic, () => {
    for (const [phrase, expected] of Object.entries(transcriptions)) {
      test(phrase, () => assert.equal(transcribePhrase(phrase).join(' '), expected));
    }
  });
}

describe('markup', () => {
  test('has no plain word that Pico could expand as an abbreviation', () => {
    assert.equal(transcribeText('Sal.'), `<phoneme ph='"sal'/> .`);
  });

  test('escapes the backslash', () => {
    assert.equal(transcribeText('yo'), String.raw`<phoneme ph='"j\\o'/>`);
  });

  test('keeps one closing mark per pause', () => {
    assert.equal(transcribeText('Ana, ¡¿tú?!'), `<phoneme ph='"a.na'/> , <phoneme ph='"tu'/> ?`);
  });

  test('starts with a stop consonant after a pause', () => {
    assert.match(transcribeText('Sí, voy.'), /"boj/);
  });

  test('is the same for NFD input', () => {
    assert.equal(transcribeText('soñó'.normalize('NFD')), transcribeText('soñó'));
  });
});

describe('errors', () => {
  const words = ['3', 'Sr', 'Sra', 'Ud', 'etc', 'DNI', 'wifi', 'pizza', 'México', 'háblé', '<b>'];
  for (const word of words) {
    test(`name the word ${word}`, () => {
      assert.throws(() => transcribeText(`Hay ${word} aquí.`), {
        message: new RegExp(`"${word}"`),
      });
    });
  }

  test('reject a text without a word', () => {
    assert.throws(() => transcribeText('¿?'), /no word/);
  });
});

describe('any word of consonant-vowel syllables', () => {
  const ACCENTED_VOWELS = { a: 'á', e: 'é', i: 'í', o: 'ó', u: 'ú' };
  const onsets = fc.constantFrom(...'b c ch d f g j l ll m n ñ p r s t v y z br pl tr'.split(' '));
  const syllableLists = fc.array(fc.tuple(onsets, fc.constantFrom(...'aeio')), { minLength: 2 });

  function findStressIndexes(syllables) {
    const transcribed = transcribePhrase(syllables.flat().join(''))[0].split('.');
    return [...transcribed.keys()].filter((index) => transcribed[index].startsWith('"'));
  }

  test('is stressed on its penultimate syllable when it has no accent', () => {
    const property = fc.property(syllableLists, (syllables) => {
      assert.deepEqual(findStressIndexes(syllables), [syllables.length - 2]);
    });
    fc.assert(property, { seed: 1 });
  });

  test('is stressed on its accent', () => {
    const property = fc.property(syllableLists, fc.nat(), (syllables, number) => {
      const index = number % syllables.length;
      const [onset, vowel] = syllables[index];
      const accented = syllables.with(index, [onset, ACCENTED_VOWELS[vowel]]);
      assert.deepEqual(findStressIndexes(accented), [index]);
    });
    fc.assert(property, { seed: 1 });
  });
});
