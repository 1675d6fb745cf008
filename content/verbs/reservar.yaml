infinitive: reservar
rank: 231
publishedAt: 2026-12-14
image: [bellhop-bell, spiral-calendar]
english: [book, books, booked, booked, booking]
meanings:
  en: [to book, to reserve, to set aside]
  bg: [резервирам, запазвам]
  de: [reservieren, buchen]
  fr: [réserver]
  it: [prenotare, riservare]
  pt: [reservar]
  ru: [бронировать, откладывать (про запас)]
reflexive: reservarse
synonyms: [guardar, apartar]
antonyms: [cancelar]
examples:
  - form: present vosotros
    es: Si _reserváis_ hoy, el desayuno es gratis.
    en: If you all book today, breakfast is free.
    bg: Ако резервирате днес, закуската е безплатна.
    de: Wenn ihr heute bucht, ist das Frühstück kostenlos.
    fr: Si vous réservez aujourd’hui, le petit-déjeuner est gratuit.
    it: Se prenotate oggi, la colazione è gratis.
    pt: Se vocês reservarem hoje, o café da manhã é grátis.
    ru: Если вы забронируете сегодня, завтрак будет бесплатным.
  - form: preterite el
    es: Elena _reservó_ los vuelos hace tres meses.
    en: Elena booked the flights three months ago.
    bg: Елена резервира полетите преди три месеца.
    de: Elena hat die Flüge vor drei Monaten gebucht.
    fr: Elena a réservé les vols il y a trois mois.
    it: Elena ha prenotato i voli tre mesi fa.
    pt: Elena reservou os voos há três meses.
    ru: Елена забронировала авиабилеты три месяца назад.
  - form: presentPerfect yo
    es: _He reservado_ una mesa junto a la ventana.
    en: I’ve booked a table by the window.
    bg: Запазил съм маса до прозореца.
    de: Ich habe einen Tisch am Fenster reserviert.
    fr: J’ai réservé une table près de la fenêtre.
    it: Ho prenotato un tavolo vicino alla finestra.
    pt: Reservei uma mesa perto da janela.
    ru: Я забронировал столик у окна.
phrases:
  - es: reservar con antelación
    en: to book in advance
    bg: резервирам предварително
    de: im Voraus buchen
    fr: réserver à l’avance
    it: prenotare in anticipo
    pt: reservar com antecedência
    ru: бронировать заранее
