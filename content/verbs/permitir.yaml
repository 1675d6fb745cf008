infinitive: permitir
rank: 39
publishedAt: 2026-12-14
image: [person-gesturing-ok, green-circle]
english: [allow, allows, allowed, allowed, allowing]
meanings:
  en: [to allow, to permit]
  bg: [позволявам, разрешавам]
  de: [erlauben, ermöglichen]
  fr: [permettre, autoriser]
  it: [permettere, consentire]
  pt: [permitir]
  ru: [позволять, разрешать]
reflexive: permitirse
synonyms: [dejar, autorizar, consentir]
antonyms: [prohibir, impedir]
examples:
  - form: present el
    es: Este billete _permite_ viajar durante todo el día.
    en: This ticket allows you to travel all day.
    bg: Този билет позволява пътуване през целия ден.
    de: Mit dieser Fahrkarte darf man den ganzen Tag fahren.
    fr: Ce billet permet de voyager toute la journée.
    it: Questo biglietto permette di viaggiare tutto il giorno.
    pt: Este bilhete permite viajar o dia todo.
    ru: Этот билет позволяет ездить весь день.
  - form: preterite ellos
    es: No nos _permitieron_ hacer fotos en la catedral.
    en: They didn’t allow us to take photos in the cathedral.
    bg: Не ни позволиха да снимаме в катедралата.
    de: Sie haben uns nicht erlaubt, in der Kathedrale zu fotografieren.
    fr: Ils ne nous ont pas permis de prendre des photos dans la cathédrale.
    it: Non ci hanno permesso di fare foto nella cattedrale.
    pt: Não nos permitiram tirar fotos na catedral.
    ru: Нам не разрешили фотографировать в соборе.
  - form: imperfect nosotros
    es: Antes no _permitíamos_ mascotas en el hotel.
    en: We didn’t use to allow pets in the hotel.
    bg: Преди не допускахме домашни любимци в хотела.
    de: Früher erlaubten wir keine Haustiere im Hotel.
    fr: Avant, nous n’autorisions pas les animaux à l’hôtel.
    it: Prima non ammettevamo animali in albergo.
    pt: Antes não permitíamos animais de estimação no hotel.
    ru: Раньше мы не пускали в гостиницу с животными.
  - form: future yo
    es: No _permitiré_ que nadie te haga daño.
    en: I won’t allow anyone to hurt you.
    bg: Няма да позволя на никого да те нарани.
    de: Ich werde nicht zulassen, dass dir jemand wehtut.
    fr: Je ne permettrai à personne de te faire du mal.
    it: Non permetterò a nessuno di farti del male.
    pt: Não vou permitir que ninguém machuque você.
    ru: Я никому не позволю тебя обидеть.
  - form: presentProgressive vosotros
    es: Le _estáis permitiendo_ demasiadas cosas al niño.
    en: You are all letting the boy get away with too much.
    bg: Позволявате твърде много неща на детето.
    de: Ihr erlaubt dem Jungen zu viel.
    fr: Vous permettez trop de choses au petit.
    it: State permettendo troppe cose al bambino.
    pt: Vocês estão permitindo coisas demais ao menino.
    ru: Вы слишком многое позволяете ребёнку.
  - form: presentSubjunctive tu
    es: Me sorprende que _permitas_ ese comportamiento en clase.
    en: I’m surprised you allow that behaviour in class.
    bg: Учудвам се, че позволяваш такова поведение в час.
    de: Es wundert mich, dass du dieses Verhalten im Unterricht zulässt.
    fr: Ça m’étonne que tu permettes ce comportement en classe.
    it: Mi sorprende che tu permetta quel comportamento in classe.
    pt: Surpreende-me que você permita esse comportamento na aula.
    ru: Меня удивляет, что ты допускаешь такое поведение на уроке.
phrases:
  - es: si el tiempo lo permite
    en: weather permitting
    bg: ако времето позволява
    de: wenn das Wetter es zulässt
    fr: si le temps le permet
    it: tempo permettendo
    pt: se o tempo permitir
    ru: если позволит погода
  - es: permitirse el lujo de
    en: to allow oneself the luxury of
    bg: позволявам си лукса да
    de: sich den Luxus leisten
    fr: se permettre le luxe de
    it: permettersi il lusso di
    pt: dar-se ao luxo de
    ru: позволить себе роскошь
