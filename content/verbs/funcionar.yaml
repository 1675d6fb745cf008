infinitive: funcionar
rank: 109
publishedAt: 2026-12-14
image: [gear, thumbs-up]
english: [function, functions, functioned, functioned, functioning]
englishSubject: it
meanings:
  en: [to work (of a machine or a plan), to function]
  bg: [функционирам, работя (за уред)]
  de: [funktionieren]
  fr: [fonctionner, marcher]
  it: [funzionare]
  pt: [funcionar]
  ru: [функционировать, работать (о механизме)]
synonyms: [marchar]
antonyms: [fallar]
examples:
  - form: present el
    es: El ascensor no _funciona_ desde el martes.
    en: The lift hasn’t been working since Tuesday.
    bg: Асансьорът не работи от вторник.
    de: Der Aufzug funktioniert seit Dienstag nicht.
    fr: L’ascenseur ne fonctionne pas depuis mardi.
    it: L’ascensore non funziona da martedì.
    pt: O elevador não funciona desde terça-feira.
    ru: Лифт не работает со вторника.
  - form: preterite ellos
    es: Por suerte, los frenos _funcionaron_ bien.
    en: Luckily, the brakes worked properly.
    bg: За щастие спирачките сработиха добре.
    de: Zum Glück haben die Bremsen gut funktioniert.
    fr: Heureusement, les freins ont bien fonctionné.
    it: Per fortuna i freni hanno funzionato bene.
    pt: Por sorte, os freios funcionaram bem.
    ru: К счастью, тормоза сработали хорошо.
  - form: conditional el
    es: Ese truco nunca _funcionaría_ con mi madre.
    en: That trick would never work on my mother.
    bg: Този номер никога не би минал пред майка ми.
    de: Dieser Trick würde bei meiner Mutter nie funktionieren.
    fr: Cette astuce ne marcherait jamais avec ma mère.
    it: Quel trucco non funzionerebbe mai con mia madre.
    pt: Esse truque nunca funcionaria com minha mãe.
    ru: С моей мамой этот трюк ни за что бы не сработал.
phrases:
  - es: funcionar como un reloj
    en: to run like clockwork
    bg: работя като часовник
    de: wie ein Uhrwerk laufen
    fr: marcher comme une horloge
    it: funzionare come un orologio
    pt: funcionar como um relógio
    ru: работать как часы
