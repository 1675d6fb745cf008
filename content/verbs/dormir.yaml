infinitive: dormir
rank: 167
publishedAt: 2026-12-14
image: [person-in-bed, zzz]
english: [sleep, sleeps, slept, slept, sleeping]
meanings:
  en: [to sleep]
  bg: [спя]
  de: [schlafen]
  fr: [dormir]
  it: [dormire]
  pt: [dormir]
  ru: [спать]
reflexive: dormirse
antonyms: [velar]
examples:
  - form: present yo
    es: En verano _duermo_ con la ventana abierta.
    en: In summer I sleep with the window open.
    bg: През лятото спя на отворен прозорец.
    de: Im Sommer schlafe ich bei offenem Fenster.
    fr: En été, je dors la fenêtre ouverte.
    it: D’estate dormo con la finestra aperta.
    pt: No verão durmo com a janela aberta.
    ru: Летом я сплю с открытым окном.
  - form: preterite ellos
    es: Los excursionistas _durmieron_ en un refugio de montaña.
    en: The hikers slept in a mountain hut.
    bg: Туристите спаха в планинска хижа.
    de: Die Wanderer schliefen in einer Berghütte.
    fr: Les randonneurs ont dormi dans un refuge de montagne.
    it: Gli escursionisti hanno dormito in un rifugio di montagna.
    pt: Os excursionistas dormiram num abrigo de montanha.
    ru: Туристы переночевали в горном приюте.
  - form: presentProgressive el
    es: Habla bajito, que el bebé _está durmiendo_.
    en: Keep your voice down, the baby is sleeping.
    bg: Говори тихо, че бебето спи.
    de: Sprich leise, das Baby schläft gerade.
    fr: Parle tout bas, le bébé dort.
    it: Parla piano, che il bambino sta dormendo.
    pt: Fale baixinho, que o bebê está dormindo.
    ru: Говори тише, малыш спит.
phrases:
  - es: dormir la siesta
    en: to have an afternoon nap
    bg: спя следобед
    de: Mittagsschlaf halten
    fr: faire la sieste
    it: fare la pennichella
    pt: tirar uma soneca depois do almoço
    ru: спать после обеда
  - es: dormir a pierna suelta
    en: to sleep like a log
    bg: спя като пън
    de: wie ein Murmeltier schlafen
    fr: dormir à poings fermés
    it: dormire come un ghiro
    pt: dormir como uma pedra
    ru: спать без задних ног
