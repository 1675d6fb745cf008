infinitive: asar
rank: 490
publishedAt: 2026-12-14
image: [poultry-leg, fire]
english: [roast, roasts, roasted, roasted, roasting]
meanings:
  en: [to roast, to grill]
  bg: [пека]
  de: [braten, grillen]
  fr: [rôtir, griller]
  it: [arrostire]
  pt: [assar, grelhar]
  ru: [жарить, запекать]
reflexive: asarse
synonyms: [hornear]
examples:
  - form: present ellos
    es: En este mesón _asan_ el cordero con leña.
    en: At this inn they roast the lamb over a wood fire.
    bg: В тази механа пекат агнешкото на дърва.
    de: In diesem Gasthaus braten sie das Lamm über Holzfeuer.
    fr: Dans cette auberge, ils rôtissent l’agneau au feu de bois.
    it: In questa locanda arrostiscono l’agnello sul fuoco a legna.
    pt: Nesta taberna assam o cordeiro na lenha.
    ru: В этой таверне ягнёнка запекают на дровах.
  - form: preterite nosotros
    es: El domingo pasado _asamos_ sardinas en la playa.
    en: Last Sunday we grilled sardines on the beach.
    bg: Миналата неделя пекохме сардини на плажа.
    de: Letzten Sonntag haben wir am Strand Sardinen gegrillt.
    fr: Dimanche dernier, nous avons grillé des sardines sur la plage.
    it: Domenica scorsa abbiamo arrostito le sardine in spiaggia.
    pt: No domingo passado assamos sardinhas na praia.
    ru: В прошлое воскресенье мы жарили сардины на пляже.
  - form: nearFuture yo
    es: _Voy a asar_ un pollo con limón.
    en: I’m going to roast a chicken with lemon.
    bg: Ще опека пиле с лимон.
    de: Ich werde ein Hähnchen mit Zitrone braten.
    fr: Je vais faire rôtir un poulet au citron.
    it: Arrostirò un pollo al limone.
    pt: Vou assar um frango com limão.
    ru: Я собираюсь запечь курицу с лимоном.
phrases:
  - es: asar a la parrilla
    en: to grill
    bg: пека на скара
    de: auf dem Rost grillen
    fr: cuire au gril
    it: cuocere alla griglia
    pt: assar na grelha
    ru: жарить на гриле
