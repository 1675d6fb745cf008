infinitive: recuperar
rank: 187
publishedAt: 2026-12-14
image: [right-arrow-curving-left, purse]
english: [recover, recovers, recovered, recovered, recovering]
meanings:
  en: [to recover, to get back, to make up (lost time)]
  bg: [възстановявам, връщам си, наваксвам]
  de: [zurückbekommen, wiedererlangen, nachholen]
  fr: [récupérer, retrouver, rattraper]
  it: [recuperare]
  pt: [recuperar]
  ru: [возвращать себе, восстанавливать, навёрстывать]
reflexive: recuperarse
synonyms: [recobrar]
antonyms: [perder]
examples:
  - form: present yo
    es: ¿Cómo _recupero_ las fotos que he borrado?
    en: How do I recover the photos I have deleted?
    bg: Как да възстановя снимките, които изтрих?
    de: Wie stelle ich die Fotos wieder her, die ich gelöscht habe?
    fr: Comment je récupère les photos que j’ai effacées ?
    it: Come recupero le foto che ho cancellato?
    pt: Como recupero as fotos que apaguei?
    ru: Как мне восстановить фотографии, которые я удалил?
  - form: preterite el
    es: La policía _recuperó_ el cuadro robado.
    en: The police recovered the stolen painting.
    bg: Полицията откри и върна откраднатата картина.
    de: Die Polizei stellte das gestohlene Gemälde sicher.
    fr: La police a récupéré le tableau volé.
    it: La polizia ha recuperato il quadro rubato.
    pt: A polícia recuperou o quadro roubado.
    ru: Полиция вернула украденную картину.
  - form: future nosotros
    es: _Recuperaremos_ la clase el próximo viernes.
    en: We will make up the class next Friday.
    bg: Ще наваксаме урока следващия петък.
    de: Wir werden die Stunde nächsten Freitag nachholen.
    fr: Nous rattraperons le cours vendredi prochain.
    it: Recupereremo la lezione venerdì prossimo.
    pt: Vamos repor a aula na próxima sexta-feira.
    ru: Мы проведём пропущенное занятие в следующую пятницу.
phrases:
  - es: recuperar el tiempo perdido
    en: to make up for lost time
    bg: наваксвам изгубеното време
    de: die verlorene Zeit aufholen
    fr: rattraper le temps perdu
    it: recuperare il tempo perduto
    pt: recuperar o tempo perdido
    ru: навёрстывать упущенное время
