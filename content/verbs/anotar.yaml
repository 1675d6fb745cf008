infinitive: anotar
rank: 451
publishedAt: 2027-02-22
image: [spiral-notepad, pen]
english: [write down, writes down, wrote down, written down, writing down]
meanings:
  en: [to write down, to note, to score]
  bg: [записвам, отбелязвам]
  de: [notieren, aufschreiben, (Punkte) erzielen]
  fr: [noter, marquer (des points)]
  it: [annotare, segnare (punti)]
  pt: [anotar, marcar (pontos)]
  ru: [записывать, набирать (очки)]
synonyms: [apuntar, registrar]
antonyms: [borrar, tachar]
examples:
  - form: present yo
    es: _Anoto_ las palabras nuevas en una libreta.
    en: I write down new words in a notebook.
    bg: Записвам новите думи в тефтерче.
    de: Ich notiere neue Wörter in einem Heft.
    fr: Je note les mots nouveaux dans un carnet.
    it: Annoto le parole nuove su un taccuino.
    pt: Anoto as palavras novas em um caderninho.
    ru: Я записываю новые слова в блокнот.
  - form: preterite el
    es: Un testigo _anotó_ la matrícula de la furgoneta.
    en: A witness wrote down the van’s registration number.
    bg: Свидетел записа номера на микробуса.
    de: Ein Zeuge notierte das Kennzeichen des Lieferwagens.
    fr: Un témoin a noté l’immatriculation de la camionnette.
    it: Un testimone ha annotato la targa del furgone.
    pt: Uma testemunha anotou a placa da van.
    ru: Свидетель записал номер фургона.
  - form: imperative tu
    es: _Anota_ mi número, por si acaso.
    en: Write down my number, just in case.
    bg: Запиши си номера ми за всеки случай.
    de: Schreib dir für alle Fälle meine Nummer auf.
    fr: Note mon numéro, au cas où.
    it: Segnati il mio numero, non si sa mai.
    pt: Anote meu número, por via das dúvidas.
    ru: Запиши мой номер на всякий случай.
phrases:
  - es: anotar en la agenda
    en: to put in one’s diary
    bg: записвам си в бележника
    de: in den Kalender eintragen
    fr: noter dans son agenda
    it: segnare in agenda
    pt: anotar na agenda
    ru: записывать в ежедневник
