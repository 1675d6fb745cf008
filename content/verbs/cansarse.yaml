infinitive: cansarse
rank: 256
publishedAt: 2026-12-14
image: [tired-face, low-battery]
english: [get tired, gets tired, got tired, got tired, getting tired]
meanings:
  en: [to get tired, to get fed up]
  bg: [уморявам се, омръзва ми]
  de: [müde werden, genug haben]
  fr: [se fatiguer, se lasser]
  it: [stancarsi]
  pt: [cansar-se]
  ru: [уставать, утомляться]
synonyms: [fatigarse, agotarse, hartarse]
antonyms: [descansar]
examples:
  - form: present yo
    es: Nunca _me canso_ de mirar el mar.
    en: I never get tired of looking at the sea.
    bg: Никога не ми омръзва да гледам морето.
    de: Ich werde nie müde, aufs Meer zu schauen.
    fr: Je ne me lasse jamais de regarder la mer.
    it: Non mi stanco mai di guardare il mare.
    pt: Nunca me canso de olhar o mar.
    ru: Я никогда не устаю смотреть на море.
  - form: preterite ellos
    es: Los clientes _se cansaron_ de esperar y se fueron.
    en: The customers got tired of waiting and left.
    bg: На клиентите им омръзна да чакат и си тръгнаха.
    de: Die Kunden hatten das Warten satt und gingen.
    fr: Les clients en ont eu assez d’attendre et sont partis.
    it: I clienti si sono stancati di aspettare e se ne sono andati.
    pt: Os clientes se cansaram de esperar e foram embora.
    ru: Клиенты устали ждать и ушли.
  - form: nearFuture vosotros
    es: A ese ritmo _os vais a cansar_ enseguida.
    en: At that pace you’re all going to get tired in no time.
    bg: С това темпо бързо ще се уморите.
    de: Bei dem Tempo werdet ihr schnell müde.
    fr: À ce rythme, vous allez vite vous fatiguer.
    it: A quel ritmo vi stancherete subito.
    pt: Nesse ritmo vocês vão se cansar logo.
    ru: В таком темпе вы быстро устанете.
phrases:
  - es: no cansarse de repetir
    en: to never tire of repeating
    bg: не се уморявам да повтарям
    de: nicht müde werden zu wiederholen
    fr: ne pas se lasser de répéter
    it: non stancarsi di ripetere
    pt: não se cansar de repetir
    ru: не уставать повторять
