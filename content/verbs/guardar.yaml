infinitive: guardar
rank: 297
publishedAt: 2026-12-14
image: [card-file-box, floppy-disk]
english: [keep, keeps, kept, kept, keeping]
meanings:
  en: [to keep, to put away, to save (a file)]
  bg: [пазя, прибирам, запазвам]
  de: [aufbewahren, wegräumen, speichern]
  fr: [garder, ranger, enregistrer (un fichier)]
  it: [conservare, mettere via, salvare (un file)]
  pt: [guardar, salvar (um arquivo)]
  ru: [хранить, убирать, сохранять]
synonyms: [conservar, almacenar]
antonyms: [tirar, sacar]
examples:
  - form: present vosotros
    es: ¿Dónde _guardáis_ las toallas limpias?
    en: Where do you all keep the clean towels?
    bg: Къде държите чистите кърпи?
    de: Wo bewahrt ihr die sauberen Handtücher auf?
    fr: Où est-ce que vous rangez les serviettes propres ?
    it: Dove tenete gli asciugamani puliti?
    pt: Onde vocês guardam as toalhas limpas?
    ru: Где вы храните чистые полотенца?
  - form: preterite yo
    es: No _guardé_ el archivo y lo perdí todo.
    en: I didn’t save the file and I lost everything.
    bg: Не запазих файла и загубих всичко.
    de: Ich habe die Datei nicht gespeichert und alles verloren.
    fr: Je n’ai pas enregistré le fichier et j’ai tout perdu.
    it: Non ho salvato il file e ho perso tutto.
    pt: Não salvei o arquivo e perdi tudo.
    ru: Я не сохранил файл и всё потерял.
  - form: presentPerfect nosotros
    es: Te _hemos guardado_ un trozo de tarta.
    en: We’ve saved you a piece of cake.
    bg: Запазили сме ти парче торта.
    de: Wir haben dir ein Stück Torte aufgehoben.
    fr: Nous t’avons gardé une part de gâteau.
    it: Ti abbiamo tenuto da parte una fetta di torta.
    pt: Guardamos um pedaço de bolo para você.
    ru: Мы оставили тебе кусок торта.
phrases:
  - es: guardar un secreto
    en: to keep a secret
    bg: пазя тайна
    de: ein Geheimnis bewahren
    fr: garder un secret
    it: mantenere un segreto
    pt: guardar um segredo
    ru: хранить секрет
