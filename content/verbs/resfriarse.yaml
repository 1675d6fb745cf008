infinitive: resfriarse
rank: 407
publishedAt: 2027-01-18
image: [face-with-thermometer, scarf]
english: [catch a cold, catches a cold, caught a cold, caught a cold, catching a cold]
meanings:
  en: [to catch a cold]
  bg: [настивам, простудявам се]
  de: [sich erkälten]
  fr: [s’enrhumer, prendre froid]
  it: [raffreddarsi, prendere il raffreddore]
  pt: [resfriar-se, pegar um resfriado]
  ru: [простужаться]
synonyms: [constiparse, acatarrarse]
examples:
  - form: present el
    es: Mi hijo _se resfría_ cada invierno.
    en: My son catches a cold every winter.
    bg: Синът ми настива всяка зима.
    de: Mein Sohn erkältet sich jeden Winter.
    fr: Mon fils s’enrhume chaque hiver.
    it: Mio figlio prende il raffreddore ogni inverno.
    pt: Meu filho pega um resfriado todo inverno.
    ru: Мой сын простужается каждую зиму.
  - form: preterite nosotros
    es: Ayer _nos resfriamos_ por culpa del aire acondicionado.
    en: We caught a cold yesterday because of the air conditioning.
    bg: Вчера настинахме заради климатика.
    de: Gestern haben wir uns wegen der Klimaanlage erkältet.
    fr: Hier, nous nous sommes enrhumés à cause de la climatisation.
    it: Ieri ci siamo raffreddati per colpa dell’aria condizionata.
    pt: Ontem pegamos um resfriado por causa do ar-condicionado.
    ru: Вчера мы простудились из-за кондиционера.
  - form: future tu
    es: Si sales con el pelo mojado, _te resfriarás_.
    en: If you go out with wet hair, you’ll catch a cold.
    bg: Ако излезеш с мокра коса, ще настинеш.
    de: Wenn du mit nassen Haaren rausgehst, wirst du dich erkälten.
    fr: Si tu sors les cheveux mouillés, tu vas t’enrhumer.
    it: Se esci con i capelli bagnati, prenderai il raffreddore.
    pt: Se você sair de cabelo molhado, vai pegar um resfriado.
    ru: Если выйдешь с мокрой головой, простудишься.
phrases:
  - es: resfriarse con facilidad
    en: to catch colds easily
    bg: лесно настивам
    de: sich leicht erkälten
    fr: s’enrhumer facilement
    it: raffreddarsi facilmente
    pt: resfriar-se com facilidade
    ru: легко простужаться
