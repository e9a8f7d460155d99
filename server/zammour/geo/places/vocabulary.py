"""Words that say little about which place is meant, in English, French, Arabic and Arabizi."""

# Articles, with their forms before Arabic sun letters, and prepositions.
STOP_WORDS = (
    "al el il ul ad ed an en ar er as es at et az ez ash ech esh ej "
    "the of in and near de du des la le les ال في قرب ع حد جنب عند 3a 3al 7ad janb 3end"
)

# Words of "nearest pharmacy", "pharmacie la plus proche" and "صيدلية قريبة مني".
PROXIMITY_WORDS = (
    "nearest closest nearby close to me plus proche près proximité a moi "
    "أقرب قريب قريبة مني حدي a2rab"
)

# Words for a junction that is named after a place: مفرق تعلبايا is the turn-off to Taalabaya.
JUNCTION_WORDS = (
    "junction intersection crossroads crossing turnoff exit entrance "
    "carrefour croisement bifurcation entrée sortie "
    "مفرق مفترق تقاطع مصلبية مثلث مدخل كوع طلعة نزلة mafra2 mafre2 mafraq mafrak tal3et nazlet"
)

# Each line lists synonyms. Its first word names the category.
GENERIC_WORDS = (
    "street st road rd avenue ave boulevard blvd rue route شارع جادة بولفار share3 chare3 shari3",
    "highway autoroute autostrade اوتوستراد اتوستراد",
    "square place ساحة sa7a sa7et sahet sahat",
    "roundabout دوار مستديرة dawwar",
    "bridge pont جسر jisr jesr",
    "hospital hôpital مستشفى مشفى mustashfa mostashfa mestashfa",
    "pharmacy pharmacie صيدلية saydaliye saydaliyet",
    "clinic clinique dispensary dispensaire عيادة مستوصف",
    "university uni université جامعة jam3a jem3a jam3et",
    "school école college lycée مدرسة ثانوية madrase madraset",
    "airport aéroport مطار matar",
    "port harbour مرفأ marfa2",
    "station gare محطة ma7atta",
    "church église cathedral كنيسة كاتدرائية knise kniset",
    "mosque mosquée جامع مسجد jame3 masjid",
    "museum musée متحف mat7af",
    "castle citadel château citadelle قلعة",
    "hotel فندق اوتيل",
    "restaurant مطعم mat3am",
    "bank banque بنك مصرف",
    "centre center مركز سنتر",
    "mall مول",
    "garden park jardin parc حديقة",
    "saint st sainte ste mar مار القديس سان",
)
