infinitive: conseguir
rank: 69
publishedAt: 2026-12-14
image: [trophy, flexed-biceps]
english: [get, gets, got, got, getting]
meanings:
  en: [to get, to achieve, to manage to]
  bg: [сдобивам се, постигам, успявам]
  de: [bekommen, erreichen, schaffen]
  fr: [obtenir, réussir à]
  it: [ottenere, riuscire a]
  pt: [conseguir, obter]
  ru: [получать, добиваться, достигать]
synonyms: [lograr, obtener, alcanzar]
antonyms: [perder]
examples:
  - form: present yo
    es: No _consigo_ abrir este bote de aceitunas.
    en: I can’t get this jar of olives open.
    bg: Не успявам да отворя този буркан с маслини.
    de: Ich bekomme dieses Olivenglas nicht auf.
    fr: Je n’arrive pas à ouvrir ce bocal d’olives.
    it: Non riesco ad aprire questo barattolo di olive.
    pt: Não consigo abrir este pote de azeitonas.
    ru: У меня не получается открыть эту банку оливок.
  - form: preterite el
    es: Marta _consiguió_ una beca para estudiar en Italia.
    en: Marta got a scholarship to study in Italy.
    bg: Марта получи стипендия, за да учи в Италия.
    de: Marta hat ein Stipendium für ein Studium in Italien bekommen.
    fr: Marta a obtenu une bourse pour étudier en Italie.
    it: Marta ha ottenuto una borsa di studio per studiare in Italia.
    pt: Marta conseguiu uma bolsa para estudar na Itália.
    ru: Марта получила стипендию на учёбу в Италии.
  - form: imperfect tu
    es: De niña siempre _conseguías_ lo que querías.
    en: As a girl you always got what you wanted.
    bg: Като малка винаги постигаше това, което искаше.
    de: Als Kind hast du immer bekommen, was du wolltest.
    fr: Petite, tu obtenais toujours ce que tu voulais.
    it: Da bambina ottenevi sempre quello che volevi.
    pt: Quando menina, você sempre conseguia o que queria.
    ru: В детстве ты всегда добивалась своего.
  - form: future vosotros
    es: Discutiendo así no _conseguiréis_ nada.
    en: None of you will achieve anything by arguing like that.
    bg: Като се карате така, няма да постигнете нищо.
    de: Wenn ihr so streitet, werdet ihr nichts erreichen.
    fr: Vous n’obtiendrez rien en vous disputant comme ça.
    it: Litigando così non otterrete nulla.
    pt: Discutindo assim vocês não vão conseguir nada.
    ru: Такими спорами вы ничего не добьётесь.
  - form: presentProgressive ellos
    es: Los bomberos _están consiguiendo_ controlar el incendio.
    en: The firefighters are managing to bring the fire under control.
    bg: Пожарникарите успяват да овладеят пожара.
    de: Der Feuerwehr gelingt es allmählich, den Brand unter Kontrolle zu bringen.
    fr: Les pompiers parviennent peu à peu à maîtriser l’incendie.
    it: I pompieri stanno riuscendo a domare l’incendio.
    pt: Os bombeiros estão conseguindo controlar o incêndio.
    ru: Пожарным постепенно удаётся взять огонь под контроль.
  - form: presentSubjunctive nosotros
    es: Ojalá _consigamos_ entradas para el estreno.
    en: I hope we get tickets for the premiere.
    bg: Дано намерим билети за премиерата.
    de: Hoffentlich bekommen wir Karten für die Premiere.
    fr: Pourvu que nous obtenions des places pour la première.
    it: Speriamo di trovare i biglietti per la prima.
    pt: Tomara que consigamos ingressos para a estreia.
    ru: Хоть бы мы достали билеты на премьеру.
phrases:
  - es: conseguir trabajo
    en: to get a job
    bg: намирам си работа
    de: Arbeit finden
    fr: décrocher un emploi
    it: trovare lavoro
    pt: conseguir emprego
    ru: найти работу
  - es: el que la sigue la consigue
    en: if at first you don’t succeed, try, try again
    bg: който упорства, успява
    de: Beharrlichkeit führt zum Ziel
    fr: la persévérance finit par payer
    it: chi la dura la vince
    pt: quem persiste sempre alcança
    ru: кто ищет, тот всегда найдёт
