export const guide = {
  rite: 'İbadet',
  rites: { umrah: 'Umre', hajj: 'Hac' },
  programmes: {
    umrah: 'Umre',
    temettu: 'Temettu haccı',
    ifrad: 'İfrad haccı',
    kiran: 'Kıran haccı',
    voluntary: 'Nafile tavaf',
  },
  hajjType: 'Hac türünüz',
  hajjTypeMatters: 'Tıraş vakti türe göre değişir. Emin değilseniz din görevlinize sorun.',
  stepsDone: '{{doneCount}} / {{total}} adım',
  complete: 'Bütün adımları tamamladınız. Allah kabul etsin.',
  notBegun: 'İlk adımdan başlayın',
  begin: 'İlk adımdan başla',
  carryOn: 'Devam et: {{step}}',
  basis:
    "Bu rehber, Diyanet'in yayınlarındaki Hanefî hükümlerinin bir özetidir; fetva yerine geçmez. Tereddüt ederseniz kafilenizin din görevlisine uyun.",
  unsaved:
    "Sayım sürüyor ama telefona kaydedilemiyor. Refik'i kapatmadan telefonda yer açın; kendiliğinden kaydedilir.",
  startOver: {
    umrah: {
      label: 'Yeni umreye başla',
      title: 'Yeni bir umre mi?',
      message:
        'Bu umrenin işaretleri ve sayaçları temizlenir. Notlarınız ve hac adımlarınız olduğu gibi kalır.',
      confirmLabel: 'Temizle ve başla',
    },
    hajj: {
      label: 'Hac adımlarını temizle',
      title: 'Baştan başlansın mı?',
      message:
        'Haccın işaretleri ve sayaçları temizlenir. Notlarınız ve Umre bölümü olduğu gibi kalır.',
      confirmLabel: 'Temizle',
    },
  },
  status: { counting: '{{rounds}} / 7 şavt', done: 'Tamamlandı', doneEarly: 'Önceden yapıldı' },
  rulings: {
    farz: { name: 'Farz', meaning: 'Farzdır: yapılmadan ibadet tamam olmaz.' },
    vacip: { name: 'Vacip', meaning: 'Vaciptir: yapamazsanız din görevlinize danışın.' },
    sunnet: { name: 'Sünnet', meaning: 'Sünnettir: yapılamazsa ceza gerekmez.' },
    advised: { name: 'Tavsiye', meaning: 'Yapılması güzeldir; şart değildir.' },
    optional: { name: 'İsteğe bağlı', meaning: 'Dilerseniz yaparsınız.' },
    conditional: { name: 'Duruma bağlı', meaning: 'Herkese gerekmez.' },
    travel: { name: 'Yolculuk', meaning: 'İbadetin adımlarından değil, bir yol tavsiyesidir.' },
  },
  step: {
    position: 'Adım {{number}} / {{total}}',
    when: 'Ne zaman?',
    todo: 'Ne yapacaksınız?',
    women: 'Hanımlar için',
    doneEarly: "Bu sa'yi Arafat'tan önce yaptığınızı işaretlediniz. Tekrar etmeniz gerekmez.",
    markDone: 'Tamamladım',
    unmark: 'İşareti kaldır',
    skip: 'Atla',
    previous: 'Önceki adım',
    next: 'Sonraki adım',
    toList: 'Rehbere dön',
  },
  noSuchStep: {
    title: 'Bu adım bulunamadı',
    message: 'Seçtiğiniz ibadette böyle bir adım yok. Adımlarınızı rehberde görebilirsiniz.',
  },
  dial: {
    counting: { caption: 'Şavt bitince +1', label: '{{rounds}} şavt bitti. Şavt bitince dokunun' },
    full: { caption: 'Allah kabul etsin', label: '{{rounds}} şavt bitti' },
  },
  counter: {
    round: '{{round}}. şavttasınız.',
    allDone: 'Yedi şavt tamam.',
    markedDone: 'Bu adımı tamamladığınızı işaretlediniz.',
    tappedTwice: "Art arda iki şavt sayıldı. Yanlışlıkla olduysa Geri al'a dokunun.",
    undo: 'Geri al',
    reset: 'Sıfırla',
  },
  advice: {
    remel: 'Kâbe solunuzda. Erkekler remel yapar: kısa ve çabuk adımlar.',
    remelIfSay: "Kâbe solunuzda. Yalnız ardından sa'y yapacak erkekler remel yapar.",
    remelOver: 'Remel bitti; Kâbe solunuzda, normal adımlarla yürüyün.',
    walk: 'Kâbe solunuzda, normal adımlarla yürüyün.',
    lastRound: 'Bu son şavt; Hacerülesved hizasında biter.',
    tawafOver: 'Sırada iki rekât tavaf namazı var.',
    toMarwa: "Safa'dan Merve'ye yürüyün. Erkekler yeşil ışıklar arasında hızlanır.",
    toSafa: "Merve'den Safa'ya yürüyün. Erkekler yeşil ışıklar arasında hızlanır.",
    lastLap: "Son kez Safa'dan Merve'ye yürüyün. Erkekler yeşil ışıklar arasında hızlanır.",
    sayOver: "Sa'yiniz Merve'de sona erdi.",
  },
  askReset: {
    title: 'Sayaç sıfırlansın mı?',
    message: 'Saydığınız şavtlar silinir ve sayım baştan başlar.',
    confirmLabel: 'Evet, sıfırla',
  },
  askDone: {
    title: 'Yedi şavt bitti mi?',
    message:
      'Sayaç {{rounds}} şavt gösteriyor. Bu adımı yalnız yedi şavtın hepsini yaptıysanız tamamlayın.',
    confirmLabel: 'Evet, yedisi de bitti',
    cancelLabel: 'Saymaya devam et',
  },
  prohibitions: {
    title: 'İhram yasakları',
    detail: 'Nelerden sakınılır?',
    span: 'Niyetten tıraşa kadar',
    spanDetail:
      'Yasaklar niyet ve telbiyeyle başlar, vaktinde yapılan tıraşla biter. Hacda eşler arası ilişki için ziyaret tavafının da yapılmış olması gerekir.',
  },
  arefe: {
    title: 'Arefe: hacılar namazları birleştirir',
    arafat: "Hacılar Öğle ile İkindi'yi Arafat'ta, Öğle vaktinde birlikte kılar.",
    muzdalifah: "Hacılar Akşam ile Yatsı'yı Müzdelife'de, Yatsı vaktinde birlikte kılar.",
    followGuide: 'Kafilenizin din görevlisine uyun.',
  },
};
