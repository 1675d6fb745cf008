infinitive: descargar
rank: 361
publishedAt: 2026-12-14
image: [inbox-tray, laptop]
english: [download, downloads, downloaded, downloaded, downloading]
meanings:
  en: [to download, to unload]
  bg: [изтеглям, разтоварвам]
  de: [herunterladen, entladen]
  fr: [télécharger, décharger]
  it: [scaricare]
  pt: [baixar, descarregar]
  ru: [скачивать, разгружать]
reflexive: descargarse
synonyms: [bajar, vaciar]
antonyms: [cargar, subir]
examples:
  - form: present yo
    es: Antes de viajar, _descargo_ los mapas en el móvil.
    en: Before travelling, I download the maps to my phone.
    bg: Преди пътуване изтеглям картите на телефона си.
    de: Vor einer Reise lade ich die Karten aufs Handy herunter.
    fr: Avant de voyager, je télécharge les cartes sur mon portable.
    it: Prima di partire scarico le mappe sul cellulare.
    pt: Antes de viajar, baixo os mapas no celular.
    ru: Перед поездкой я скачиваю карты на телефон.
  - form: preterite ellos
    es: _Descargaron_ el camión en media hora.
    en: They unloaded the lorry in half an hour.
    bg: Разтовариха камиона за половин час.
    de: Sie haben den Lastwagen in einer halben Stunde entladen.
    fr: Ils ont déchargé le camion en une demi-heure.
    it: Hanno scaricato il camion in mezz’ora.
    pt: Eles descarregaram o caminhão em meia hora.
    ru: Они разгрузили грузовик за полчаса.
  - form: imperative vosotros
    es: _Descargad_ los apuntes antes de la clase.
    en: Download the notes before class, everyone.
    bg: Изтеглете записките преди часа.
    de: Ladet die Unterlagen vor dem Unterricht herunter.
    fr: Téléchargez les notes avant le cours.
    it: Scaricate gli appunti prima della lezione.
    pt: Baixem as anotações antes da aula.
    ru: Скачайте конспекты перед занятием.
phrases:
  - es: descargar un archivo
    en: to download a file
    bg: изтеглям файл
    de: eine Datei herunterladen
    fr: télécharger un fichier
    it: scaricare un file
    pt: baixar um arquivo
    ru: скачивать файл
