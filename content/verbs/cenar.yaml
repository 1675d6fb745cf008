infinitive: cenar
rank: 159
publishedAt: 2026-12-14
image: [fork-and-knife-with-plate, crescent-moon]
english: [have dinner, has dinner, had dinner, had dinner, having dinner]
meanings:
  en: [to have dinner, to have for dinner]
  bg: [вечерям]
  de: [zu Abend essen]
  fr: [dîner]
  it: [cenare]
  pt: [jantar]
  ru: [ужинать]
examples:
  - form: present ellos
    es: En verano mis padres _cenan_ a las diez.
    en: In summer my parents have dinner at ten.
    bg: През лятото родителите ми вечерят в десет.
    de: Im Sommer essen meine Eltern um zehn zu Abend.
    fr: En été, mes parents dînent à dix heures.
    it: D’estate i miei genitori cenano alle dieci.
    pt: No verão meus pais jantam às dez.
    ru: Летом мои родители ужинают в десять.
  - form: preterite yo
    es: Anoche solo _cené_ un yogur y fruta.
    en: Last night I only had a yoghurt and some fruit for dinner.
    bg: Снощи вечерях само кисело мляко и плодове.
    de: Gestern habe ich nur einen Joghurt und Obst zu Abend gegessen.
    fr: Hier soir, je n’ai mangé qu’un yaourt et des fruits.
    it: Ieri sera ho cenato solo con uno yogurt e della frutta.
    pt: Ontem à noite só jantei um iogurte e frutas.
    ru: Вчера я поужинал только йогуртом и фруктами.
  - form: nearFuture vosotros
    es: ¿_Vais a cenar_ en casa esta noche?
    en: Are you all going to have dinner at home tonight?
    bg: Вкъщи ли ще вечеряте довечера?
    de: Esst ihr heute zu Hause zu Abend?
    fr: Vous allez dîner à la maison ce soir ?
    it: Cenate a casa stasera?
    pt: Vocês vão jantar em casa hoje?
    ru: Вы сегодня будете ужинать дома?
phrases:
  - es: salir a cenar
    en: to go out for dinner
    bg: излизам на вечеря
    de: abends essen gehen
    fr: sortir dîner
    it: andare a cena fuori
    pt: sair para jantar
    ru: пойти куда-нибудь поужинать
