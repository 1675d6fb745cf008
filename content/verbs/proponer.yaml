infinitive: proponer
rank: 194
publishedAt: 2026-12-14
image: [woman-raising-hand, light-bulb]
english: [propose, proposes, proposed, proposed, proposing]
meanings:
  en: [to propose, to suggest]
  bg: [предлагам]
  de: [vorschlagen]
  fr: [proposer]
  it: [proporre]
  pt: [propor]
  ru: [предлагать]
reflexive: proponerse
synonyms: [sugerir, plantear]
examples:
  - form: present yo
    es: _Propongo_ que hagamos un descanso.
    en: I suggest we take a break.
    bg: Предлагам да направим почивка.
    de: Ich schlage vor, dass wir eine Pause machen.
    fr: Je propose que nous fassions une pause.
    it: Propongo di fare una pausa.
    pt: Proponho que façamos uma pausa.
    ru: Предлагаю сделать перерыв.
  - form: preterite ellos
    es: Los vecinos _propusieron_ instalar un ascensor.
    en: The residents proposed installing a lift.
    bg: Съседите предложиха да се монтира асансьор.
    de: Die Hausbewohner schlugen vor, einen Aufzug einzubauen.
    fr: Les résidents ont proposé d’installer un ascenseur.
    it: I condomini hanno proposto di installare un ascensore.
    pt: Os moradores propuseram instalar um elevador.
    ru: Жильцы предложили установить лифт.
  - form: conditional tu
    es: ¿Qué solución _propondrías_ en mi lugar?
    en: What solution would you propose if you were me?
    bg: Какво решение би предложил на мое място?
    de: Welche Lösung würdest du an meiner Stelle vorschlagen?
    fr: Quelle solution proposerais-tu à ma place ?
    it: Che soluzione proporresti al posto mio?
    pt: Que solução você proporia no meu lugar?
    ru: Какое решение ты бы предложил на моём месте?
phrases:
  - es: proponer un brindis
    en: to propose a toast
    bg: предлагам тост
    de: einen Toast ausbringen
    fr: porter un toast
    it: proporre un brindisi
    pt: propor um brinde
    ru: предложить тост
