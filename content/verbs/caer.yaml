infinitive: caer
rank: 91
publishedAt: 2026-12-14
image: [fallen-leaf, down-arrow]
english: [fall, falls, fell, fallen, falling]
meanings:
  en: [to fall, to drop]
  bg: [падам]
  de: [fallen]
  fr: [tomber]
  it: [cadere]
  pt: [cair]
  ru: [падать]
reflexive: caerse
synonyms: [descender, bajar]
antonyms: [subir]
examples:
  - form: present yo
    es: Siempre _caigo_ en la misma trampa.
    en: I always fall into the same trap.
    bg: Винаги падам в един и същи капан.
    de: Ich tappe immer in dieselbe Falle.
    fr: Je tombe toujours dans le même piège.
    it: Cado sempre nella stessa trappola.
    pt: Sempre caio na mesma armadilha.
    ru: Я вечно попадаю в одну и ту же ловушку.
  - form: preterite el
    es: El balón _cayó_ en el patio del vecino.
    en: The ball fell into the neighbour’s yard.
    bg: Топката падна в двора на съседа.
    de: Der Ball fiel in den Hof des Nachbarn.
    fr: Le ballon est tombé dans la cour du voisin.
    it: Il pallone è caduto nel cortile del vicino.
    pt: A bola caiu no quintal do vizinho.
    ru: Мяч упал во двор к соседу.
  - form: imperfect ellos
    es: Las hojas _caían_ despacio sobre el estanque.
    en: The leaves were falling slowly onto the pond.
    bg: Листата падаха бавно върху езерцето.
    de: Die Blätter fielen langsam auf den Teich.
    fr: Les feuilles tombaient lentement sur l’étang.
    it: Le foglie cadevano lentamente sullo stagno.
    pt: As folhas caíam devagar sobre o lago.
    ru: Листья медленно падали в пруд.
  - form: future tu
    es: Si sigues trabajando así, _caerás_ enfermo.
    en: If you keep working like this, you will fall ill.
    bg: Ако продължаваш да работиш така, ще се разболееш.
    de: Wenn du so weiterarbeitest, wirst du krank.
    fr: Si tu continues à travailler comme ça, tu tomberas malade.
    it: Se continui a lavorare così, ti ammalerai.
    pt: Se continuar trabalhando assim, você vai ficar doente.
    ru: Если будешь и дальше так работать, ты заболеешь.
  - form: presentProgressive ellos
    es: Las ventas _están cayendo_ desde enero.
    en: Sales have been falling since January.
    bg: Продажбите падат от януари насам.
    de: Die Verkaufszahlen fallen seit Januar.
    fr: Les ventes chutent depuis janvier.
    it: Le vendite stanno calando da gennaio.
    pt: As vendas estão caindo desde janeiro.
    ru: Продажи падают с января.
  - form: presentSubjunctive nosotros
    es: No quiero que _caigamos_ en la rutina.
    en: I don’t want us to fall into a rut.
    bg: Не искам да изпадаме в рутина.
    de: Ich will nicht, dass wir in einen Trott verfallen.
    fr: Je ne veux pas que nous tombions dans la routine.
    it: Non voglio che cadiamo nella routine.
    pt: Não quero que caiamos na rotina.
    ru: Не хочу, чтобы мы погрязли в рутине.
phrases:
  - es: caer bien a alguien
    en: to be liked by someone
    bg: симпатичен съм на някого
    de: jemandem sympathisch sein
    fr: être sympathique à quelqu’un
    it: stare simpatico a qualcuno
    pt: ter a simpatia de alguém
    ru: быть симпатичным кому-либо
  - es: caer en la cuenta
    en: to realise
    bg: давам си сметка
    de: plötzlich begreifen
    fr: se rendre compte
    it: rendersi conto
    pt: dar-se conta
    ru: осознавать, догадываться
