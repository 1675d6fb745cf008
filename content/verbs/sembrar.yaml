infinitive: sembrar
rank: 591
publishedAt: 2027-05-24
image: [farmer, beans]
english: [sow, sows, sowed, sown, sowing]
meanings:
  en: [to sow, to spread (fear or doubt)]
  bg: [сея, всявам (страх)]
  de: [säen, verbreiten (Angst)]
  fr: [semer]
  it: [seminare]
  pt: [semear]
  ru: [сеять]
synonyms: [plantar]
antonyms: [cosechar]
examples:
  - form: present ellos
    es: Aquí los agricultores _siembran_ el trigo en otoño.
    en: Here the farmers sow wheat in the autumn.
    bg: Тук земеделците сеят пшеницата през есента.
    de: Hier säen die Bauern den Weizen im Herbst.
    fr: Ici, les agriculteurs sèment le blé en automne.
    it: Qui gli agricoltori seminano il grano in autunno.
    pt: Aqui os agricultores semeiam o trigo no outono.
    ru: Здесь фермеры сеют пшеницу осенью.
  - form: preterite el
    es: Aquel rumor _sembró_ dudas entre los socios.
    en: That rumour sowed doubt among the partners.
    bg: Онзи слух пося съмнения сред съдружниците.
    de: Jenes Gerücht säte Zweifel unter den Teilhabern.
    fr: Cette rumeur a semé le doute parmi les associés.
    it: Quella voce ha seminato dubbi tra i soci.
    pt: Aquele boato semeou dúvidas entre os sócios.
    ru: Тот слух посеял сомнения среди партнёров.
  - form: presentPerfect yo
    es: _He sembrado_ perejil en una maceta del balcón.
    en: I’ve sown parsley in a pot on the balcony.
    bg: Засях магданоз в една саксия на балкона.
    de: Ich habe Petersilie in einen Topf auf dem Balkon gesät.
    fr: J’ai semé du persil dans un pot sur le balcon.
    it: Ho seminato il prezzemolo in un vaso sul balcone.
    pt: Semeei salsinha em um vaso da varanda.
    ru: Я посеял петрушку в горшке на балконе.
phrases:
  - es: quien siembra vientos recoge tempestades
    en: sow the wind and reap the whirlwind
    bg: който сее ветрове, жъне бури
    de: wer Wind sät, wird Sturm ernten
    fr: qui sème le vent récolte la tempête
    it: chi semina vento raccoglie tempesta
    pt: quem semeia vento colhe tempestade
    ru: кто сеет ветер, пожнёт бурю
