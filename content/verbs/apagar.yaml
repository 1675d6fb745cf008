infinitive: apagar
rank: 509
publishedAt: 2027-03-29
image: [candle, wind-face mirrored]
english: [switch off, switches off, switched off, switched off, switching off]
meanings:
  en: [to switch off, to put out (a fire)]
  bg: [изключвам, гася]
  de: [ausschalten, löschen]
  fr: [éteindre]
  it: [spegnere]
  pt: [desligar, apagar]
  ru: [выключать, тушить]
reflexive: apagarse
synonyms: [desconectar, extinguir]
antonyms: [encender]
examples:
  - form: present nosotros
    es: Por la noche _apagamos_ la calefacción.
    en: At night we switch off the heating.
    bg: През нощта изключваме отоплението.
    de: Nachts schalten wir die Heizung aus.
    fr: La nuit, nous éteignons le chauffage.
    it: Di notte spegniamo il riscaldamento.
    pt: À noite desligamos o aquecimento.
    ru: На ночь мы выключаем отопление.
  - form: preterite ellos
    es: Los bomberos _apagaron_ el incendio en una hora.
    en: The firefighters put out the fire in an hour.
    bg: Пожарникарите угасиха пожара за един час.
    de: Die Feuerwehrleute löschten den Brand in einer Stunde.
    fr: Les pompiers ont éteint l’incendie en une heure.
    it: I pompieri hanno spento l’incendio in un’ora.
    pt: Os bombeiros apagaram o incêndio em uma hora.
    ru: Пожарные потушили пожар за час.
  - form: presentPerfect tu
    es: ¿Seguro que _has apagado_ el horno?
    en: Are you sure you’ve switched off the oven?
    bg: Сигурен ли си, че си изключил фурната?
    de: Bist du sicher, dass du den Backofen ausgeschaltet hast?
    fr: Tu es sûr d’avoir éteint le four ?
    it: Sei sicuro di aver spento il forno?
    pt: Tem certeza de que você desligou o forno?
    ru: Ты точно выключил духовку?
phrases:
  - es: apagar la sed
    en: to quench one’s thirst
    bg: утолявам жаждата
    de: den Durst löschen
    fr: étancher sa soif
    it: placare la sete
    pt: matar a sede
    ru: утолить жажду
