infinitive: soñar
rank: 444
publishedAt: 2026-12-14
image: [sleeping-face, rainbow]
english: [dream, dreams, dreamt, dreamt, dreaming]
meanings:
  en: [to dream]
  bg: [сънувам, мечтая]
  de: [träumen]
  fr: [rêver]
  it: [sognare]
  pt: [sonhar]
  ru: [видеть сны, мечтать]
synonyms: [fantasear]
examples:
  - form: present el
    es: Nuria _sueña_ con dar la vuelta al mundo.
    en: Nuria dreams of travelling round the world.
    bg: Нурия мечтае да обиколи света.
    de: Nuria träumt von einer Weltreise.
    fr: Nuria rêve de faire le tour du monde.
    it: Nuria sogna di fare il giro del mondo.
    pt: Nuria sonha em dar a volta ao mundo.
    ru: Нурия мечтает о кругосветном путешествии.
  - form: preterite yo
    es: Anoche _soñé_ que hablaba con una jirafa.
    en: Last night I dreamt I was talking to a giraffe.
    bg: Снощи сънувах, че си говоря с жираф.
    de: Letzte Nacht habe ich geträumt, dass ich mit einer Giraffe rede.
    fr: Cette nuit, j’ai rêvé que je parlais avec une girafe.
    it: Stanotte ho sognato che parlavo con una giraffa.
    pt: Esta noite sonhei que conversava com uma girafa.
    ru: Прошлой ночью мне снилось, что я разговариваю с жирафом.
  - form: imperfect nosotros
    es: De jóvenes _soñábamos_ con montar un grupo.
    en: When we were young, we dreamt of starting a band.
    bg: На младини мечтаехме да си направим група.
    de: Als wir jung waren, träumten wir davon, eine Band zu gründen.
    fr: Jeunes, nous rêvions de monter un groupe.
    it: Da giovani sognavamo di mettere su un gruppo.
    pt: Quando jovens, sonhávamos em montar uma banda.
    ru: В молодости мы мечтали создать группу.
phrases:
  - es: soñar despierto
    en: to daydream
    bg: мечтая с отворени очи
    de: mit offenen Augen träumen
    fr: rêver tout éveillé
    it: sognare a occhi aperti
    pt: sonhar acordado
    ru: грезить наяву
  - es: ¡Ni lo sueñes!
    en: In your dreams!
    bg: Не си го и помисляй!
    de: Träum weiter!
    fr: Même pas en rêve !
    it: Te lo sogni!
    pt: Nem sonhando!
    ru: И не мечтай!
