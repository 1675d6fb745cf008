infinitive: referirse
rank: 114
publishedAt: 2026-12-14
image: [backhand-index-pointing-right, speech-balloon]
english: [refer, refers, referred, referred, referring]
meanings:
  en: [to refer, to mean]
  bg: [имам предвид, отнасям се до]
  de: [sich beziehen, meinen]
  fr: [faire référence, se référer]
  it: [riferirsi]
  pt: [referir-se]
  ru: [иметь в виду, относиться, ссылаться]
synonyms: [aludir, mencionar]
examples:
  - form: present tu
    es: No sé a qué _te refieres_.
    en: I don’t know what you mean.
    bg: Не знам какво имаш предвид.
    de: Ich weiß nicht, was du meinst.
    fr: Je ne sais pas à quoi tu fais référence.
    it: Non so a cosa ti riferisci.
    pt: Não sei a que você se refere.
    ru: Не знаю, что ты имеешь в виду.
  - form: preterite el
    es: La alcaldesa _se refirió_ a la falta de vivienda.
    en: The mayor referred to the housing shortage.
    bg: Кметицата спомена недостига на жилища.
    de: Die Bürgermeisterin ging auf den Wohnungsmangel ein.
    fr: La maire a évoqué le manque de logements.
    it: La sindaca ha fatto riferimento alla carenza di alloggi.
    pt: A prefeita se referiu à falta de moradia.
    ru: Мэр упомянула о нехватке жилья.
  - form: imperfect yo
    es: Perdona, _me refería_ al otro edificio.
    en: Sorry, I meant the other building.
    bg: Извинявай, имах предвид другата сграда.
    de: Entschuldige, ich meinte das andere Gebäude.
    fr: Pardon, je parlais de l’autre bâtiment.
    it: Scusa, mi riferivo all’altro edificio.
    pt: Desculpe, eu me referia ao outro prédio.
    ru: Извини, я имел в виду другое здание.
phrases:
  - es: en lo que se refiere a
    en: as regards
    bg: що се отнася до
    de: in Bezug auf
    fr: en ce qui concerne
    it: per quanto riguarda
    pt: no que se refere a
    ru: что касается
