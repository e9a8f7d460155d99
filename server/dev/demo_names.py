"""Invented names for the demo map, as (English, Arabic) pairs."""

Name = tuple[str, str]

NOUNS = [
    ("Cedar", "الأرز"),
    ("Jasmine", "الياسمين"),
    ("Olive", "الزيتون"),
    ("Pine", "الصنوبر"),
    ("Almond", "اللوز"),
    ("Lemon", "الليمون"),
    ("Mulberry", "التوت"),
    ("Pomegranate", "الرمّان"),
    ("Oak", "السنديان"),
    ("Palm", "النخيل"),
    ("Laurel", "الغار"),
    ("Lavender", "الخزامى"),
    ("Rose", "الورد"),
    ("Lily", "الزنبق"),
    ("Violet", "البنفسج"),
    ("Basil", "الحبق"),
    ("Fig", "التين"),
    ("Vine", "الكرمة"),
    ("Willow", "الصفصاف"),
    ("Cypress", "السرو"),
    ("Walnut", "الجوز"),
    ("Cherry", "الكرز"),
    ("Apricot", "المشمش"),
    ("Orange", "البرتقال"),
    ("Carnation", "القرنفل"),
    ("Narcissus", "النرجس"),
    ("Gardenia", "الغاردينيا"),
    ("Thyme", "الزعتر"),
    ("Carob", "الخرّوب"),
    ("Poplar", "الحور"),
    ("Silk", "الحرير"),
    ("Pearl", "اللؤلؤ"),
    ("Coral", "المرجان"),
    ("Amber", "العنبر"),
    ("Seagull", "النورس"),
    ("Sail", "الشراع"),
    ("Anchor", "المرساة"),
    ("Breeze", "النسيم"),
    ("Dawn", "الفجر"),
    ("Sunset", "الغروب"),
    ("Crescent", "الهلال"),
    ("Fountain", "النافورة"),
    ("Arcade", "القناطر"),
    ("Mill", "الطاحونة"),
    ("Orchard", "البستان"),
    ("Spring", "النبع"),
    ("Theatre", "المسرح"),
    ("Library", "المكتبة"),
    ("Poets", "الشعراء"),
    ("Goldsmiths", "الصاغة"),
    ("Sailors", "البحّارة"),
    ("Lantern", "الفانوس"),
    ("Swallow", "السنونو"),
    ("Alphabet", "الأبجدية"),
]
GIVEN_NAMES = [
    ("Adib", "أديب"),
    ("Amin", "أمين"),
    ("Anis", "أنيس"),
    ("Asaad", "أسعد"),
    ("Fouad", "فؤاد"),
    ("Habib", "حبيب"),
    ("Jamil", "جميل"),
    ("Khalil", "خليل"),
    ("Laila", "ليلى"),
    ("Mounir", "منير"),
    ("Najib", "نجيب"),
    ("Rashid", "رشيد"),
    ("Salim", "سليم"),
    ("Salma", "سلمى"),
    ("Toufic", "توفيق"),
    ("Wadih", "وديع"),
]
FAMILY_NAMES = [
    ("Assaf", "عسّاف"),
    ("Attar", "عطّار"),
    ("Barakat", "بركات"),
    ("Daher", "ضاهر"),
    ("Fakhoury", "فاخوري"),
    ("Ghanem", "غانم"),
    ("Habbal", "حبّال"),
    ("Jaber", "جابر"),
    ("Kassab", "قصّاب"),
    ("Maalouf", "معلوف"),
    ("Najjar", "نجّار"),
    ("Rahhal", "رحّال"),
    ("Sabbagh", "صبّاغ"),
    ("Tabet", "تابت"),
    ("Yazbek", "يزبك"),
    ("Zeidan", "زيدان"),
]
MOSQUE_NAMES = [
    ("Al Nour", "النور"),
    ("Al Salam", "السلام"),
    ("Al Rahma", "الرحمة"),
    ("Al Huda", "الهدى"),
    ("Al Safa", "الصفا"),
    ("Al Wafaa", "الوفاء"),
    ("Al Ihsan", "الإحسان"),
]
SAINT_NAMES = [
    ("Saint Anthony", "مار أنطونيوس"),
    ("Saint Joseph", "مار يوسف"),
    ("Saint Peter", "مار بطرس"),
    ("Saint Paul", "مار بولس"),
    ("Saint Rita", "القديسة ريتا"),
    ("Saint Takla", "القديسة تقلا"),
]
PERSON_NAMES = [
    (f"{given_en} {family_en}", f"{given_ar} {family_ar}")
    for given_en, given_ar in GIVEN_NAMES
    for family_en, family_ar in FAMILY_NAMES
]


def build_name_tags(template: Name, name: Name) -> dict[str, str]:
    """Return the OpenStreetMap tags of `template` with `name` in place of its `{}`."""
    name_en, name_ar = template[0].format(name[0]), template[1].format(name[1])
    return {"name": name_ar, "name:en": name_en, "name:ar": name_ar}
