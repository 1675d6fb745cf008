infinitive: estar
rank: 2
publishedAt: 2026-12-14
image: [person-standing, round-pushpin]
english: [be, is, was, been, being]
omitTenses: [presentProgressive, imperfectProgressive]
note:
  en: Use estar for location and for states such as mood or health. Ser says who or what someone or something is.
  bg: Estar се използва за местоположение и за състояния като настроение или здраве. Ser казва кой или какъв е някой или нещо.
  de: Estar steht für den Ort und für Zustände wie Stimmung oder Befinden. Ser sagt, wer oder was jemand oder etwas ist.
  fr: Estar exprime le lieu et les états, comme l’humeur ou la santé. Ser exprime l’identité ou la nature.
  it: Estar indica la posizione e gli stati, come l’umore o la salute. Ser dice chi o che cosa è qualcuno o qualcosa.
  pt: Estar indica localização e estados, como humor ou saúde. Ser diz quem ou o que alguém ou algo é.
  ru: Estar обозначает местонахождение и состояние, например настроение или самочувствие. Ser говорит о том, кто это или что это.
meanings:
  en: [to be, to be located]
  bg: [съм, намирам се]
  de: [sein, sich befinden]
  fr: [être, se trouver]
  it: [essere, stare, trovarsi]
  pt: [estar, ficar]
  ru: [быть, находиться]
synonyms: [encontrarse, hallarse]
examples:
  - form: present el
    es: La farmacia _está_ al final de la calle.
    en: The chemist’s is at the end of the street.
    bg: Аптеката е в края на улицата.
    de: Die Apotheke ist am Ende der Straße.
    fr: La pharmacie est au bout de la rue.
    it: La farmacia è in fondo alla strada.
    pt: A farmácia fica no fim da rua.
    ru: Аптека находится в конце улицы.
  - form: preterite nosotros
    es: El verano pasado _estuvimos_ en Granada.
    en: We were in Granada last summer.
    bg: Миналото лято бяхме в Гранада.
    de: Letzten Sommer waren wir in Granada.
    fr: L’été dernier, nous sommes allés à Grenade.
    it: L’estate scorsa siamo stati a Granada.
    pt: No verão passado estivemos em Granada.
    ru: Прошлым летом мы были в Гранаде.
  - form: imperfect tu
    es: ¿Dónde _estabas_ cuando te llamé?
    en: Where were you when I called you?
    bg: Къде беше, когато ти се обадих?
    de: Wo warst du, als ich dich angerufen habe?
    fr: Où étais-tu quand je t’ai appelé ?
    it: Dov’eri quando ti ho chiamato?
    pt: Onde você estava quando eu te liguei?
    ru: Где ты был, когда я тебе звонил?
  - form: future yo
    es: _Estaré_ en la oficina hasta las seis.
    en: I’ll be in the office until six.
    bg: Ще бъда в офиса до шест.
    de: Ich werde bis sechs im Büro sein.
    fr: Je serai au bureau jusqu’à six heures.
    it: Sarò in ufficio fino alle sei.
    pt: Estarei no escritório até as seis.
    ru: Я буду в офисе до шести.
  - form: presentSubjunctive vosotros
    es: Me alegro de que _estéis_ todos bien.
    en: I’m glad you’re all well.
    bg: Радвам се, че всички сте добре.
    de: Ich freue mich, dass es euch allen gut geht.
    fr: Je suis content que vous alliez tous bien.
    it: Sono contento che stiate tutti bene.
    pt: Fico feliz que vocês estejam todos bem.
    ru: Я рад, что у вас всех всё хорошо.
phrases:
  - es: estar de acuerdo
    en: to agree
    bg: съгласен съм
    de: einverstanden sein
    fr: être d’accord
    it: essere d’accordo
    pt: estar de acordo
    ru: быть согласным
  - es: estar a punto de
    en: to be about to
    bg: на път съм да
    de: kurz davor sein
    fr: être sur le point de
    it: stare per
    pt: estar prestes a
    ru: собираться вот-вот что-то сделать
