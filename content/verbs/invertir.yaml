infinitive: invertir
rank: 479
publishedAt: 2027-03-08
image: [money-bag, seedling]
english: [invest, invests, invested, invested, investing]
meanings:
  en: [to invest, to reverse]
  bg: [инвестирам, влагам, обръщам]
  de: [investieren, umkehren]
  fr: [investir, inverser]
  it: [investire, invertire]
  pt: [investir, inverter]
  ru: [инвестировать, вкладывать, менять местами]
examples:
  - form: present el
    es: La empresa _invierte_ mucho en investigación.
    en: The company invests heavily in research.
    bg: Фирмата инвестира много в научни изследвания.
    de: Die Firma investiert viel in die Forschung.
    fr: L’entreprise investit beaucoup dans la recherche.
    it: L’azienda investe molto nella ricerca.
    pt: A empresa investe muito em pesquisa.
    ru: Компания много вкладывает в исследования.
  - form: preterite ellos
    es: Mis padres _invirtieron_ sus ahorros en una panadería.
    en: My parents invested their savings in a bakery.
    bg: Родителите ми вложиха спестяванията си в пекарна.
    de: Meine Eltern investierten ihre Ersparnisse in eine Bäckerei.
    fr: Mes parents ont investi leurs économies dans une boulangerie.
    it: I miei genitori hanno investito i loro risparmi in un panificio.
    pt: Meus pais investiram suas economias numa padaria.
    ru: Мои родители вложили свои сбережения в пекарню.
  - form: conditional tu
    es: ¿En qué _invertirías_ un millón de euros?
    en: What would you invest a million euros in?
    bg: В какво би инвестирал един милион евро?
    de: Worin würdest du eine Million Euro investieren?
    fr: Dans quoi investirais-tu un million d’euros ?
    it: In che cosa investiresti un milione di euro?
    pt: Em que você investiria um milhão de euros?
    ru: Во что бы ты вложил миллион евро?
phrases:
  - es: invertir en bolsa
    en: to invest in the stock market
    bg: инвестирам на борсата
    de: an der Börse investieren
    fr: investir en Bourse
    it: investire in borsa
    pt: investir na bolsa
    ru: инвестировать в акции
  - es: invertir los papeles
    en: to swap roles
    bg: разменям ролите
    de: die Rollen tauschen
    fr: inverser les rôles
    it: invertire i ruoli
    pt: inverter os papéis
    ru: поменяться ролями
