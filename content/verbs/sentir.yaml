infinitive: sentir
rank: 32
publishedAt: 2026-12-14
image: [relieved-face, beating-heart]
english: [feel, feels, felt, felt, feeling]
meanings:
  en: [to feel, to be sorry]
  bg: [чувствам, усещам, съжалявам]
  de: [fühlen, spüren, bedauern]
  fr: [sentir, ressentir, regretter]
  it: [sentire, provare, essere dispiaciuto]
  pt: [sentir, lamentar]
  ru: [чувствовать, сожалеть]
reflexive: sentirse
synonyms: [notar, percibir, lamentar]
examples:
  - form: present yo
    es: _Siento_ llegar tarde, había mucho tráfico.
    en: I’m sorry I’m late; there was a lot of traffic.
    bg: Съжалявам, че закъснях, имаше голямо движение.
    de: Tut mir leid, dass ich zu spät komme, es war viel Verkehr.
    fr: Je suis désolé d’être en retard, il y avait beaucoup de circulation.
    it: Mi dispiace di essere in ritardo, c’era molto traffico.
    pt: Sinto muito pelo atraso, tinha muito trânsito.
    ru: 'Извините, что я опоздал: были большие пробки.'
  - form: preterite vosotros
    es: ¿_Sentisteis_ el terremoto de anoche?
    en: Did you all feel last night’s earthquake?
    bg: Усетихте ли земетресението снощи?
    de: Habt ihr das Erdbeben letzte Nacht gespürt?
    fr: Vous avez senti le tremblement de terre cette nuit ?
    it: Avete sentito il terremoto di ieri notte?
    pt: Vocês sentiram o terremoto de ontem à noite?
    ru: Вы почувствовали землетрясение прошлой ночью?
  - form: imperfect nosotros
    es: Hacía tanto frío que no _sentíamos_ los dedos.
    en: It was so cold that we couldn’t feel our fingers.
    bg: Беше толкова студено, че не си усещахме пръстите.
    de: Es war so kalt, dass wir unsere Finger nicht mehr spürten.
    fr: Il faisait si froid que nous ne sentions plus nos doigts.
    it: Faceva così freddo che non sentivamo le dita.
    pt: Fazia tanto frio que não sentíamos os dedos.
    ru: Было так холодно, что мы не чувствовали пальцев.
  - form: future tu
    es: Solo _sentirás_ un pequeño pinchazo.
    en: You’ll only feel a slight sting.
    bg: Ще усетиш само леко убождане.
    de: Du wirst nur einen kleinen Pikser spüren.
    fr: Tu ne sentiras qu’une petite piqûre.
    it: Sentirai solo una piccola puntura.
    pt: Você só vai sentir uma picadinha.
    ru: Ты почувствуешь только лёгкий укол.
  - form: presentProgressive ellos
    es: Los agricultores ya _están sintiendo_ los efectos de la sequía.
    en: Farmers are already feeling the effects of the drought.
    bg: Земеделците вече усещат последиците от сушата.
    de: Die Landwirte spüren bereits die Folgen der Dürre.
    fr: Les agriculteurs ressentent déjà les effets de la sécheresse.
    it: Gli agricoltori stanno già sentendo gli effetti della siccità.
    pt: Os agricultores já estão sentindo os efeitos da seca.
    ru: Фермеры уже ощущают последствия засухи.
  - form: presentSubjunctive el
    es: Es normal que el niño _sienta_ celos del bebé.
    en: It’s normal for the boy to feel jealous of the baby.
    bg: Нормално е детето да изпитва ревност към бебето.
    de: Es ist normal, dass der Junge auf das Baby eifersüchtig ist.
    fr: Il est normal que l’enfant soit jaloux du bébé.
    it: È normale che il bambino provi gelosia per il neonato.
    pt: É normal que o menino sinta ciúmes do bebê.
    ru: Это нормально, что мальчик ревнует к малышу.
phrases:
  - es: lo siento mucho
    en: I’m very sorry
    bg: много съжалявам
    de: es tut mir sehr leid
    fr: je suis vraiment désolé
    it: mi dispiace molto
    pt: sinto muito
    ru: мне очень жаль
  - es: sentir vergüenza ajena
    en: to feel embarrassed for someone
    bg: срам ме е заради другиго
    de: sich fremdschämen
    fr: avoir honte pour quelqu’un
    it: vergognarsi per qualcun altro
    pt: sentir vergonha alheia
    ru: испытывать стыд за другого
