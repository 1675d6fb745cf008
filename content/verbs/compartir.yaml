infinitive: compartir
rank: 177
publishedAt: 2026-12-14
image: [pizza, busts-in-silhouette]
english: [share, shares, shared, shared, sharing]
meanings:
  en: [to share]
  bg: [споделям, деля]
  de: [teilen]
  fr: [partager]
  it: [condividere, dividere]
  pt: [compartilhar, dividir]
  ru: [делиться, разделять]
synonyms: [repartir]
antonyms: [acaparar]
examples:
  - form: present yo
    es: Lo siento, pero no _comparto_ tu opinión.
    en: I’m sorry, but I don’t share your opinion.
    bg: Съжалявам, но не споделям мнението ти.
    de: Tut mir leid, aber ich teile deine Meinung nicht.
    fr: Désolé, mais je ne partage pas ton avis.
    it: Mi dispiace, ma non condivido la tua opinione.
    pt: Sinto muito, mas não compartilho da sua opinião.
    ru: Извини, но я не разделяю твоего мнения.
  - form: preterite ellos
    es: Los dos viajeros _compartieron_ un taxi hasta el aeropuerto.
    en: The two travellers shared a taxi to the airport.
    bg: Двамата пътници си поделиха такси до летището.
    de: Die beiden Reisenden teilten sich ein Taxi zum Flughafen.
    fr: Les deux voyageurs ont partagé un taxi jusqu’à l’aéroport.
    it: I due viaggiatori hanno condiviso un taxi fino all’aeroporto.
    pt: Os dois viajantes dividiram um táxi até o aeroporto.
    ru: Двое путешественников взяли одно такси на двоих до аэропорта.
  - form: imperfect nosotros
    es: Mi hermano y yo _compartíamos_ habitación de pequeños.
    en: My brother and I used to share a room when we were little.
    bg: Като малки с брат ми деляхме една стая.
    de: Mein Bruder und ich teilten uns als Kinder ein Zimmer.
    fr: Petits, mon frère et moi partagions la même chambre.
    it: Da piccoli io e mio fratello condividevamo la stanza.
    pt: Meu irmão e eu dividíamos o quarto quando éramos pequenos.
    ru: В детстве мы с братом делили одну комнату.
phrases:
  - es: compartir piso
    en: to share a flat
    bg: живея със съквартиранти
    de: in einer Wohngemeinschaft leben
    fr: vivre en colocation
    it: condividere un appartamento
    pt: dividir apartamento
    ru: снимать квартиру вместе
