infinitive: instalar
rank: 379
publishedAt: 2026-12-14
image: [satellite-antenna, screwdriver]
english: [install, installs, installed, installed, installing]
meanings:
  en: [to install, to set up]
  bg: [инсталирам, монтирам]
  de: [installieren, einbauen]
  fr: [installer]
  it: [installare]
  pt: [instalar]
  ru: [устанавливать]
reflexive: instalarse
synonyms: [montar, colocar]
antonyms: [desinstalar, desmontar]
examples:
  - form: present vosotros
    es: ¿También _instaláis_ aparatos de aire acondicionado?
    en: Do you also install air conditioners?
    bg: Монтирате ли и климатици?
    de: Installiert ihr auch Klimaanlagen?
    fr: Vous installez aussi des climatiseurs ?
    it: Installate anche condizionatori?
    pt: Vocês também instalam aparelhos de ar-condicionado?
    ru: Вы и кондиционеры устанавливаете?
  - form: preterite ellos
    es: Después del robo, _instalaron_ una alarma.
    en: After the burglary, they installed an alarm.
    bg: След обира монтираха аларма.
    de: Nach dem Einbruch installierten sie eine Alarmanlage.
    fr: Après le cambriolage, ils ont installé une alarme.
    it: Dopo il furto hanno installato un allarme.
    pt: Depois do roubo, eles instalaram um alarme.
    ru: После кражи они установили сигнализацию.
  - form: presentProgressive yo
    es: No apagues el ordenador, _estoy instalando_ un programa.
    en: Don’t turn off the computer, I’m installing a program.
    bg: Не изключвай компютъра, инсталирам програма.
    de: Schalte den Computer nicht aus, ich installiere gerade ein Programm.
    fr: N’éteins pas l’ordinateur, je suis en train d’installer un logiciel.
    it: Non spegnere il computer, sto installando un programma.
    pt: Não desligue o computador, estou instalando um programa.
    ru: Не выключай компьютер, я устанавливаю программу.
phrases:
  - es: instalar una aplicación
    en: to install an app
    bg: инсталирам приложение
    de: eine App installieren
    fr: installer une application
    it: installare un’applicazione
    pt: instalar um aplicativo
    ru: устанавливать приложение
