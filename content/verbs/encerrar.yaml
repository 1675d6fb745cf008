infinitive: encerrar
rank: 559
publishedAt: 2027-04-26
image: [locked-with-key, ewe]
english: [lock up, locks up, locked up, locked up, locking up]
meanings:
  en: [to lock up, to shut in]
  bg: [заключвам, затварям (някого)]
  de: [einsperren, einschließen]
  fr: [enfermer]
  it: [rinchiudere]
  pt: [trancar, prender]
  ru: [запирать, заточать]
reflexive: encerrarse
synonyms: [recluir, encarcelar]
antonyms: [liberar, soltar]
examples:
  - form: present el
    es: El pastor _encierra_ las ovejas al anochecer.
    en: The shepherd shuts the sheep in at nightfall.
    bg: Овчарят затваря овцете по здрач.
    de: Der Schäfer sperrt die Schafe bei Einbruch der Nacht ein.
    fr: Le berger enferme les moutons à la tombée de la nuit.
    it: Il pastore rinchiude le pecore all’imbrunire.
    pt: O pastor prende as ovelhas ao anoitecer.
    ru: С наступлением темноты пастух запирает овец.
  - form: preterite ellos
    es: Los guardias _encerraron_ al prisionero en la torre.
    en: The guards locked the prisoner up in the tower.
    bg: Стражите затвориха пленника в кулата.
    de: Die Wachen sperrten den Gefangenen in den Turm.
    fr: Les gardes ont enfermé le prisonnier dans la tour.
    it: Le guardie rinchiusero il prigioniero nella torre.
    pt: Os guardas trancaram o prisioneiro na torre.
    ru: Стражники заперли пленника в башне.
  - form: negativeImperative tu
    es: _No encierres_ al perro en la terraza.
    en: Don’t shut the dog out on the terrace.
    bg: Не затваряй кучето на терасата.
    de: Sperr den Hund nicht auf die Terrasse.
    fr: N’enferme pas le chien sur la terrasse.
    it: Non chiudere il cane in terrazza.
    pt: Não tranque o cachorro no terraço.
    ru: Не запирай собаку на террасе.
phrases:
  - es: aquí hay gato encerrado
    en: there’s something fishy going on
    bg: тук има нещо гнило
    de: da ist etwas faul
    fr: il y a anguille sous roche
    it: qui gatta ci cova
    pt: aí tem coisa
    ru: здесь что-то нечисто
