infinitive: sonreír
rank: 531
publishedAt: 2026-12-14
image: [smiling-face-with-smiling-eyes, sunflower]
english: [smile, smiles, smiled, smiled, smiling]
meanings:
  en: [to smile]
  bg: [усмихвам се]
  de: [lächeln]
  fr: [sourire]
  it: [sorridere]
  pt: [sorrir]
  ru: [улыбаться]
examples:
  - form: present tu
    es: Cuando _sonríes_, te pareces a tu madre.
    en: When you smile, you look like your mother.
    bg: Когато се усмихваш, приличаш на майка си.
    de: Wenn du lächelst, siehst du deiner Mutter ähnlich.
    fr: Quand tu souris, tu ressembles à ta mère.
    it: Quando sorridi, somigli a tua madre.
    pt: Quando você sorri, fica parecida com sua mãe.
    ru: Когда ты улыбаешься, ты похожа на маму.
  - form: preterite el
    es: Ayer el bebé me _sonrió_ por primera vez.
    en: Yesterday the baby smiled at me for the first time.
    bg: Вчера бебето ми се усмихна за първи път.
    de: Gestern hat mich das Baby zum ersten Mal angelächelt.
    fr: Hier, le bébé m’a souri pour la première fois.
    it: Ieri il bambino mi ha sorriso per la prima volta.
    pt: Ontem o bebê sorriu para mim pela primeira vez.
    ru: Вчера малыш впервые мне улыбнулся.
  - form: imperative vosotros
    es: ¡_Sonreíd_, que os hago una foto!
    en: Smile, everyone, I’m taking a photo of you!
    bg: Усмихнете се, ще ви снимам!
    de: Lächelt, ich mache ein Foto von euch!
    fr: Souriez, je vous prends en photo !
    it: Sorridete, vi faccio una foto!
    pt: Sorriam, vou tirar uma foto de vocês!
    ru: Улыбнитесь, я вас сфотографирую!
phrases:
  - es: sonreír de oreja a oreja
    en: to grin from ear to ear
    bg: усмихвам се до уши
    de: über das ganze Gesicht strahlen
    fr: sourire jusqu’aux oreilles
    it: sorridere da un orecchio all’altro
    pt: sorrir de orelha a orelha
    ru: улыбаться до ушей
