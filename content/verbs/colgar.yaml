infinitive: colgar
rank: 502
publishedAt: 2026-12-14
image: [framed-picture, hook]
english: [hang, hangs, hung, hung, hanging]
meanings:
  en: [to hang, to hang up (the phone), to post (online)]
  bg: [окачвам, затварям (телефона)]
  de: [aufhängen, auflegen (Telefon)]
  fr: [accrocher, suspendre, raccrocher]
  it: [appendere, riattaccare (il telefono)]
  pt: [pendurar, desligar (o telefone)]
  ru: [вешать, класть (трубку)]
reflexive: colgarse
synonyms: [suspender, tender]
antonyms: [descolgar]
examples:
  - form: present yo
    es: Siempre _cuelgo_ el abrigo detrás de la puerta.
    en: I always hang my coat behind the door.
    bg: Винаги окачвам палтото си зад вратата.
    de: Ich hänge den Mantel immer hinter die Tür.
    fr: J’accroche toujours mon manteau derrière la porte.
    it: Appendo sempre il cappotto dietro la porta.
    pt: Sempre penduro o casaco atrás da porta.
    ru: Я всегда вешаю пальто за дверью.
  - form: preterite ellos
    es: Los vecinos _colgaron_ farolillos por toda la calle.
    en: The neighbours hung lanterns all along the street.
    bg: Съседите окачиха фенери по цялата улица.
    de: Die Nachbarn hängten in der ganzen Straße Lampions auf.
    fr: Les voisins ont accroché des lampions dans toute la rue.
    it: I vicini hanno appeso lanterne per tutta la strada.
    pt: Os vizinhos penduraram lanternas pela rua toda.
    ru: Соседи развесили фонарики по всей улице.
  - form: negativeImperative el
    es: _No cuelgue_, enseguida le atendemos.
    en: Don’t hang up, we’ll be with you shortly.
    bg: Не затваряйте, веднага ще ви обслужим.
    de: Legen Sie nicht auf, wir sind gleich für Sie da.
    fr: Ne raccrochez pas, nous allons vous répondre.
    it: Non riattacchi, le rispondiamo subito.
    pt: Não desligue, já vamos atendê-lo.
    ru: Не кладите трубку, мы сейчас вам ответим.
phrases:
  - es: colgar las botas
    en: to hang up one’s boots
    bg: окачвам бутонките
    de: die Fußballschuhe an den Nagel hängen
    fr: raccrocher les crampons
    it: appendere le scarpe al chiodo
    pt: pendurar as chuteiras
    ru: вешать бутсы на гвоздь
