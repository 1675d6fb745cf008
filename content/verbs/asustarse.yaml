infinitive: asustarse
rank: 437
publishedAt: 2027-02-08
image: [face-screaming-in-fear, firecracker]
english: [get scared, gets scared, got scared, got scared, getting scared]
meanings:
  en: [to get scared, to be startled]
  bg: [плаша се, стряскам се]
  de: [erschrecken, Angst bekommen]
  fr: [prendre peur, s’effrayer]
  it: [spaventarsi]
  pt: [assustar-se]
  ru: [пугаться]
synonyms: [espantarse, sobresaltarse]
antonyms: [tranquilizarse, calmarse]
examples:
  - form: present ellos
    es: Los perros _se asustan_ con los petardos.
    en: Dogs get scared by firecrackers.
    bg: Кучетата се плашат от пиратките.
    de: Hunde erschrecken bei Böllern.
    fr: Les chiens ont peur des pétards.
    it: I cani si spaventano per i petardi.
    pt: Os cachorros se assustam com as bombinhas.
    ru: Собаки пугаются петард.
  - form: preterite yo
    es: _Me asusté_ al ver la factura de la luz.
    en: I got a fright when I saw the electricity bill.
    bg: Уплаших се, като видях сметката за тока.
    de: Ich bin erschrocken, als ich die Stromrechnung sah.
    fr: J’ai pris peur en voyant la facture d’électricité.
    it: Mi sono spaventato vedendo la bolletta della luce.
    pt: Eu me assustei ao ver a conta de luz.
    ru: Я испугался, увидев счёт за электричество.
  - form: negativeImperative tu
    es: _No te asustes_, que soy yo.
    en: Don’t be scared, it’s only me.
    bg: Не се плаши, аз съм.
    de: Erschrick nicht, ich bin es nur.
    fr: N’aie pas peur, c’est moi.
    it: Non spaventarti, sono io.
    pt: Não se assuste, sou eu.
    ru: Не пугайся, это я.
phrases:
  - es: asustarse de su propia sombra
    en: to be afraid of one’s own shadow
    bg: плаша се от сянката си
    de: sich vor dem eigenen Schatten fürchten
    fr: avoir peur de son ombre
    it: avere paura della propria ombra
    pt: ter medo da própria sombra
    ru: бояться собственной тени
