infinitive: cancelar
rank: 537
publishedAt: 2027-04-12
image: [admission-tickets, prohibited]
english: [cancel, cancels, cancelled, cancelled, cancelling]
meanings:
  en: [to cancel]
  bg: [отменям, анулирам]
  de: [absagen, stornieren, kündigen]
  fr: [annuler, résilier]
  it: [annullare, cancellare, disdire]
  pt: [cancelar]
  ru: [отменять, аннулировать]
synonyms: [anular, suspender]
antonyms: [confirmar]
examples:
  - form: present tu
    es: Si _cancelas_ ahora, te devuelven todo el dinero.
    en: If you cancel now, you get all your money back.
    bg: Ако анулираш сега, ще ти върнат всички пари.
    de: Wenn du jetzt stornierst, bekommst du das ganze Geld zurück.
    fr: Si tu annules maintenant, on te rembourse tout.
    it: Se annulli adesso, ti restituiscono tutti i soldi.
    pt: Se você cancelar agora, eles devolvem todo o dinheiro.
    ru: Если отменишь сейчас, тебе вернут все деньги.
  - form: preterite ellos
    es: _Cancelaron_ nuestro vuelo por la niebla.
    en: They cancelled our flight because of the fog.
    bg: Отмениха полета ни заради мъглата.
    de: Sie haben unseren Flug wegen Nebels gestrichen.
    fr: Ils ont annulé notre vol à cause du brouillard.
    it: Hanno cancellato il nostro volo per la nebbia.
    pt: Cancelaram nosso voo por causa da neblina.
    ru: Наш рейс отменили из-за тумана.
  - form: nearFuture yo
    es: _Voy a cancelar_ la suscripción porque no la uso.
    en: I’m going to cancel the subscription because I don’t use it.
    bg: Ще прекратя абонамента, защото не го използвам.
    de: Ich werde das Abo kündigen, weil ich es nicht nutze.
    fr: Je vais résilier l’abonnement parce que je ne m’en sers pas.
    it: Disdirò l’abbonamento perché non lo uso.
    pt: Vou cancelar a assinatura porque não uso.
    ru: Я собираюсь отменить подписку, потому что не пользуюсь ею.
phrases:
  - es: cancelar a última hora
    en: to cancel at the last minute
    bg: отменям в последния момент
    de: in letzter Minute absagen
    fr: annuler à la dernière minute
    it: annullare all’ultimo momento
    pt: cancelar de última hora
    ru: отменить в последний момент
