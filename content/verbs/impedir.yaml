infinitive: impedir
rank: 312
publishedAt: 2026-12-14
image: [no-entry, raised-hand]
english: [prevent, prevents, prevented, prevented, preventing]
meanings:
  en: [to prevent, to stop]
  bg: [преча, възпрепятствам]
  de: [verhindern, hindern]
  fr: [empêcher]
  it: [impedire]
  pt: [impedir]
  ru: [мешать, препятствовать]
synonyms: [evitar, obstaculizar]
antonyms: [permitir, facilitar]
examples:
  - form: present el
    es: El ruido de la calle me _impide_ concentrarme.
    en: The noise from the street stops me concentrating.
    bg: Шумът от улицата ми пречи да се съсредоточа.
    de: Der Straßenlärm hindert mich daran, mich zu konzentrieren.
    fr: Le bruit de la rue m’empêche de me concentrer.
    it: Il rumore della strada mi impedisce di concentrarmi.
    pt: O barulho da rua me impede de me concentrar.
    ru: Уличный шум мешает мне сосредоточиться.
  - form: preterite ellos
    es: Los vecinos _impidieron_ la tala de los árboles.
    en: The residents stopped the trees from being cut down.
    bg: Жителите предотвратиха изсичането на дърветата.
    de: Die Anwohner verhinderten, dass die Bäume gefällt wurden.
    fr: Les riverains ont empêché l’abattage des arbres.
    it: I residenti hanno impedito l’abbattimento degli alberi.
    pt: Os moradores impediram o corte das árvores.
    ru: Жители не допустили вырубки деревьев.
  - form: future yo
    es: Si quieres irte, no te lo _impediré_.
    en: If you want to leave, I won’t stop you.
    bg: Ако искаш да си тръгнеш, няма да ти преча.
    de: Wenn du gehen willst, werde ich dich nicht daran hindern.
    fr: Si tu veux partir, je ne t’en empêcherai pas.
    it: Se vuoi andartene, non te lo impedirò.
    pt: Se você quiser ir embora, não vou te impedir.
    ru: Если хочешь уйти, я не стану тебе мешать.
phrases:
  - es: impedir el paso
    en: to block the way
    bg: препречвам пътя
    de: den Weg versperren
    fr: bloquer le passage
    it: impedire il passaggio
    pt: impedir a passagem
    ru: преграждать путь
