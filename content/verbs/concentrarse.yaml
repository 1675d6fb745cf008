infinitive: concentrarse
rank: 425
publishedAt: 2027-02-01
image: [thinking-face, bullseye]
english: [concentrate, concentrates, concentrated, concentrated, concentrating]
meanings:
  en: [to concentrate, to gather]
  bg: [съсредоточавам се, събирам се]
  de: [sich konzentrieren, sich versammeln]
  fr: [se concentrer, se rassembler]
  it: [concentrarsi, radunarsi]
  pt: [concentrar-se]
  ru: [сосредоточиваться, собираться]
synonyms: [centrarse]
antonyms: [distraerse]
examples:
  - form: present yo
    es: _Me concentro_ mejor en la biblioteca.
    en: I concentrate better in the library.
    bg: В библиотеката се съсредоточавам по-добре.
    de: In der Bibliothek kann ich mich besser konzentrieren.
    fr: Je me concentre mieux à la bibliothèque.
    it: Mi concentro meglio in biblioteca.
    pt: Eu me concentro melhor na biblioteca.
    ru: В библиотеке мне легче сосредоточиться.
  - form: preterite ellos
    es: Los manifestantes _se concentraron_ frente al ayuntamiento.
    en: The protesters gathered outside the town hall.
    bg: Протестиращите се събраха пред кметството.
    de: Die Demonstranten versammelten sich vor dem Rathaus.
    fr: Les manifestants se sont rassemblés devant la mairie.
    it: I manifestanti si sono radunati davanti al municipio.
    pt: Os manifestantes se concentraram em frente à prefeitura.
    ru: Демонстранты собрались перед мэрией.
  - form: imperative tu
    es: Cierra los ojos y _concéntrate_ en la respiración.
    en: Close your eyes and concentrate on your breathing.
    bg: Затвори очи и се съсредоточи върху дишането.
    de: Schließ die Augen und konzentriere dich auf deinen Atem.
    fr: Ferme les yeux et concentre-toi sur ta respiration.
    it: Chiudi gli occhi e concentrati sul respiro.
    pt: Feche os olhos e concentre-se na respiração.
    ru: Закрой глаза и сосредоточься на дыхании.
phrases:
  - es: concentrarse en los estudios
    en: to focus on one’s studies
    bg: съсредоточавам се върху ученето
    de: sich aufs Lernen konzentrieren
    fr: se concentrer sur ses études
    it: concentrarsi sugli studi
    pt: concentrar-se nos estudos
    ru: сосредоточиться на учёбе
