infinitive: quedarse
rank: 53
publishedAt: 2026-12-14
image: [couch-and-lamp, anchor]
english: [stay, stays, stayed, stayed, staying]
meanings:
  en: [to stay, to keep, to become]
  bg: [оставам, задържам (за себе си), ставам (някакъв)]
  de: [bleiben, behalten, werden]
  fr: [rester, garder, devenir]
  it: [restare, tenersi, diventare]
  pt: [ficar, ficar com]
  ru: [оставаться, оставлять себе, становиться]
synonyms: [permanecer]
antonyms: [irse, marcharse]
examples:
  - form: present vosotros
    es: ¿_Os quedáis_ a cenar con nosotros?
    en: Are you all staying for dinner with us?
    bg: Ще останете ли да вечеряте с нас?
    de: Bleibt ihr zum Abendessen bei uns?
    fr: Vous restez dîner avec nous ?
    it: Restate a cena con noi?
    pt: Vocês ficam para jantar com a gente?
    ru: Останетесь с нами поужинать?
  - form: preterite nosotros
    es: _Nos quedamos_ sin gasolina en plena autovía.
    en: We ran out of petrol in the middle of the motorway.
    bg: Останахме без бензин насред магистралата.
    de: Uns ging mitten auf der Autobahn das Benzin aus.
    fr: Nous sommes tombés en panne d’essence en pleine autoroute.
    it: Siamo rimasti senza benzina in piena autostrada.
    pt: Ficamos sem gasolina no meio da rodovia.
    ru: У нас кончился бензин прямо на трассе.
  - form: imperfect el
    es: Mi hermano _se quedaba_ leyendo hasta las tantas.
    en: My brother used to stay up reading until all hours.
    bg: Брат ми оставаше да чете до късно през нощта.
    de: Mein Bruder blieb immer bis spät in die Nacht auf und las.
    fr: Mon frère restait à lire jusqu’à pas d’heure.
    it: Mio fratello restava a leggere fino a tardissimo.
    pt: Meu irmão ficava lendo até altas horas.
    ru: Мой брат засиживался за книгами до глубокой ночи.
  - form: future yo
    es: Si sigue nevando, _me quedaré_ en casa.
    en: If it keeps snowing, I’ll stay at home.
    bg: Ако продължи да вали сняг, ще си остана вкъщи.
    de: Wenn es weiter schneit, bleibe ich zu Hause.
    fr: S’il continue de neiger, je resterai à la maison.
    it: Se continua a nevicare, resterò a casa.
    pt: Se continuar nevando, vou ficar em casa.
    ru: Если снег не прекратится, я останусь дома.
  - form: presentProgressive ellos
    es: Muchos pueblos _se están quedando_ vacíos.
    en: Many villages are becoming deserted.
    bg: Много села се обезлюдяват.
    de: Viele Dörfer entvölkern sich.
    fr: Beaucoup de villages sont en train de se vider.
    it: Molti paesi si stanno svuotando.
    pt: Muitos povoados estão ficando vazios.
    ru: Многие деревни пустеют.
  - form: presentSubjunctive tu
    es: Quiero que _te quedes_ con el reloj del abuelo.
    en: I want you to keep Grandad’s watch.
    bg: Искам ти да задържиш часовника на дядо.
    de: Ich möchte, dass du Opas Uhr behältst.
    fr: Je veux que tu gardes la montre de grand-père.
    it: Voglio che tu tenga l’orologio del nonno.
    pt: Quero que você fique com o relógio do vovô.
    ru: Я хочу, чтобы ты оставил дедушкины часы себе.
phrases:
  - es: quedarse dormido
    en: to fall asleep, to oversleep
    bg: заспивам, успивам се
    de: einschlafen, verschlafen
    fr: s’endormir
    it: addormentarsi
    pt: pegar no sono, perder a hora
    ru: заснуть, проспать
  - es: quedarse en blanco
    en: to go blank
    bg: всичко ми изскача от главата
    de: einen Blackout haben
    fr: avoir un trou de mémoire
    it: avere un vuoto di memoria
    pt: ter um branco
    ru: внезапно всё забыть
