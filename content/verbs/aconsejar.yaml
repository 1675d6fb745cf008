infinitive: aconsejar
rank: 583
publishedAt: 2027-05-17
image: [owl, speech-balloon]
english: [advise, advises, advised, advised, advising]
meanings:
  en: [to advise, to recommend]
  bg: [съветвам, препоръчвам]
  de: [raten, beraten, empfehlen]
  fr: [conseiller]
  it: [consigliare]
  pt: [aconselhar]
  ru: [советовать]
synonyms: [recomendar, sugerir, asesorar]
antonyms: [desaconsejar]
examples:
  - form: present tu
    es: ¿Qué me _aconsejas_, el tren o el avión?
    en: Which do you recommend, the train or the plane?
    bg: Какво ме съветваш, с влак или със самолет?
    de: Was rätst du mir, Zug oder Flugzeug?
    fr: Qu’est-ce que tu me conseilles, le train ou l’avion ?
    it: Che cosa mi consigli, il treno o l’aereo?
    pt: O que você me aconselha, o trem ou o avião?
    ru: Что ты мне посоветуешь, поезд или самолёт?
  - form: preterite el
    es: La dentista me _aconsejó_ tomar menos azúcar.
    en: The dentist advised me to eat less sugar.
    bg: Зъболекарката ме посъветва да ям по-малко захар.
    de: Die Zahnärztin riet mir, weniger Zucker zu essen.
    fr: La dentiste m’a conseillé de manger moins de sucre.
    it: La dentista mi ha consigliato di mangiare meno zucchero.
    pt: A dentista me aconselhou a consumir menos açúcar.
    ru: Стоматолог посоветовала мне есть меньше сахара.
  - form: conditional yo
    es: Yo os _aconsejaría_ reservar mesa con tiempo.
    en: I would advise you all to book a table well in advance.
    bg: Бих ви посъветвал да запазите маса отрано.
    de: Ich würde euch raten, rechtzeitig einen Tisch zu reservieren.
    fr: Je vous conseillerais de réserver une table à l’avance.
    it: Vi consiglierei di prenotare un tavolo per tempo.
    pt: Eu aconselharia vocês a reservar mesa com antecedência.
    ru: Я бы посоветовал вам забронировать столик заранее.
phrases:
  - es: dejarse aconsejar
    en: to take advice
    bg: вслушвам се в съвети
    de: sich beraten lassen
    fr: se laisser conseiller
    it: lasciarsi consigliare
    pt: aceitar conselhos
    ru: прислушиваться к советам
