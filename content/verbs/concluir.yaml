infinitive: concluir
rank: 304
publishedAt: 2026-12-14
image: [page-facing-up, chequered-flag]
english: [conclude, concludes, concluded, concluded, concluding]
meanings:
  en: [to conclude, to finish]
  bg: [приключвам, правя извод]
  de: [abschließen, folgern]
  fr: [conclure, terminer]
  it: [concludere]
  pt: [concluir, terminar]
  ru: [завершать, делать вывод]
synonyms: [terminar, finalizar, deducir]
antonyms: [empezar, iniciar]
examples:
  - form: present el
    es: La visita _concluye_ en los jardines del palacio.
    en: The tour concludes in the palace gardens.
    bg: Обиколката завършва в градините на двореца.
    de: Die Führung endet in den Schlossgärten.
    fr: La visite se termine dans les jardins du palais.
    it: La visita si conclude nei giardini del palazzo.
    pt: A visita termina nos jardins do palácio.
    ru: Экскурсия завершается в дворцовых садах.
  - form: preterite ellos
    es: Los expertos _concluyeron_ que la firma era falsa.
    en: The experts concluded that the signature was forged.
    bg: Експертите заключиха, че подписът е фалшив.
    de: Die Experten kamen zu dem Schluss, dass die Unterschrift gefälscht war.
    fr: Les experts ont conclu que la signature était fausse.
    it: Gli esperti hanno concluso che la firma era falsa.
    pt: Os peritos concluíram que a assinatura era falsa.
    ru: Эксперты пришли к выводу, что подпись поддельная.
  - form: presentPerfect nosotros
    es: Ya _hemos concluido_ la primera fase del proyecto.
    en: We have now finished the first phase of the project.
    bg: Вече приключихме първия етап на проекта.
    de: Wir haben die erste Projektphase bereits abgeschlossen.
    fr: Nous avons déjà terminé la première phase du projet.
    it: Abbiamo già concluso la prima fase del progetto.
    pt: Já concluímos a primeira fase do projeto.
    ru: Мы уже завершили первый этап проекта.
phrases:
  - es: para concluir
    en: in conclusion
    bg: в заключение
    de: abschließend
    fr: pour conclure
    it: per concludere
    pt: para concluir
    ru: в заключение
