"""The categories that a query such as "pharmacy" or "أقرب صيدلية" asks for."""

from typing import NamedTuple
from urllib.parse import parse_qsl

from zammour.geo.osm_tags import Tags
from zammour.geo.places.normalization import split_name
from zammour.geo.places.place import Place, PlaceKind
from zammour.geo.places.vocabulary import PROXIMITY_WORDS


class Category(NamedTuple):
    kind: PlaceKind
    # Alternatives separated by spaces. Each has one or more `key=value` joined by "&".
    osm_tags: str
    # Separated by commas, in English, French, Arabic and Arabizi.
    phrases: str
    # The English and Arabic names of an unnamed object, which is skipped without them.
    default_names: tuple[str, str] | None = None


CATEGORIES = {
    "pharmacy": Category(
        PlaceKind.HEALTH,
        "amenity=pharmacy healthcare=pharmacy",
        "pharmacy,pharmacies,chemist,drugstore,pharmacie,صيدلية,صيدليات,فرمشية,saydaliye,saydaliyeh",
        ("Pharmacy", "صيدلية"),
    ),
    "hospital": Category(
        PlaceKind.HEALTH,
        "amenity=hospital healthcare=hospital",
        "hospital,hospitals,emergency,hôpital,hôpitaux,urgences,"
        "مستشفى,مستشفيات,مشفى,طوارئ,mustashfa,mostashfa,mestashfa",
    ),
    "clinic": Category(
        PlaceKind.HEALTH,
        "amenity=clinic amenity=doctors healthcare=clinic healthcare=doctor",
        "clinic,clinics,doctor,dispensary,clinique,médecin,dispensaire,عيادة,مستوصف,طبيب,دكتور",
    ),
    "dentist": Category(
        PlaceKind.HEALTH,
        "amenity=dentist healthcare=dentist",
        "dentist,dentiste,طبيب أسنان,دكتور أسنان,حكيم سنان",
    ),
    "school": Category(
        PlaceKind.EDUCATION,
        "amenity=school",
        "school,schools,école,écoles,مدرسة,مدارس,madrase,madrasa",
    ),
    "university": Category(
        PlaceKind.EDUCATION,
        "amenity=university amenity=college",
        "university,universities,université,جامعة,جامعات,jam3a,jem3a",
    ),
    "church": Category(
        PlaceKind.WORSHIP,
        "amenity=place_of_worship&religion=christian building=church building=cathedral",
        "church,churches,église,églises,كنيسة,كنائس,knise,kanisa",
        ("Church", "كنيسة"),
    ),
    "mosque": Category(
        PlaceKind.WORSHIP,
        "amenity=place_of_worship&religion=muslim building=mosque",
        "mosque,mosques,mosquée,mosquées,جامع,جوامع,مسجد,مساجد,jame3,masjid",
        ("Mosque", "جامع"),
    ),
    "bank": Category(PlaceKind.LANDMARK, "amenity=bank", "bank,banks,banque,بنك,بنوك,مصرف"),
    "atm": Category(
        PlaceKind.LANDMARK,
        "amenity=atm atm=yes",
        "atm,atms,cash machine,distributeur,distributeur de billets,guichet automatique,"
        "صراف آلي,اي تي ام",
        ("ATM", "صراف آلي"),
    ),
    "exchange": Category(
        PlaceKind.LANDMARK,
        "amenity=bureau_de_change amenity=money_transfer",
        "exchange,money exchange,money transfer,bureau de change,صراف,صيرفة,تحويل أموال",
    ),
    "fuel": Category(
        PlaceKind.LANDMARK,
        "amenity=fuel",
        "fuel,gas,petrol,fuel station,gas station,petrol station,essence,station essence,"
        "station service,محطة بنزين,محطة وقود,محطة محروقات,بنزين,benzine",
        ("Fuel station", "محطة بنزين"),
    ),
    "police": Category(
        PlaceKind.LANDMARK,
        "amenity=police",
        "police,police station,commissariat,gendarmerie,مخفر,شرطة,درك,ma5far",
        ("Police station", "مخفر"),
    ),
    "post_office": Category(
        PlaceKind.LANDMARK,
        "amenity=post_office",
        "post office,poste,bureau de poste,بريد,مكتب بريد",
    ),
    "supermarket": Category(
        PlaceKind.SHOP,
        "shop=supermarket shop=convenience",
        "supermarket,supermarkets,grocery,mini market,supermarché,épicerie,"
        "سوبرماركت,ميني ماركت,دكان",
    ),
    "bakery": Category(PlaceKind.SHOP, "shop=bakery", "bakery,bakeries,boulangerie,فرن,أفران,مخبز"),
    "mall": Category(PlaceKind.SHOP, "shop=mall", "mall,malls,centre commercial,مول,مركز تجاري"),
    "restaurant": Category(
        PlaceKind.FOOD,
        "amenity=restaurant amenity=fast_food",
        "restaurant,restaurants,resto,مطعم,مطاعم,mat3am",
    ),
    "cafe": Category(
        PlaceKind.FOOD, "amenity=cafe", "café,cafés,coffee,coffee shop,مقهى,قهوة,كافيه,2ahwe"
    ),
    "hotel": Category(
        PlaceKind.HOTEL,
        "tourism=hotel tourism=hostel tourism=guest_house",
        "hotel,hotels,فندق,فنادق,اوتيل",
    ),
    "park": Category(
        PlaceKind.LANDMARK,
        "leisure=park leisure=garden",
        "park,parks,garden,parc,jardin,حديقة,جنينة",
    ),
}

NORMALIZED_PROXIMITY_WORDS = frozenset(split_name(PROXIMITY_WORDS))
CATEGORIES_BY_PHRASE = {
    "".join(split_name(phrase)): name
    for name, category in CATEGORIES.items()
    for phrase in category.phrases.split(",")
}
TAG_RULES = [
    (name, dict(parse_qsl(alternative)).items())
    for name, category in CATEGORIES.items()
    for alternative in category.osm_tags.split()
]


def parse_category(query: str) -> str | None:
    """Return the key in CATEGORIES that the whole of `query` asks for."""
    words = [word for word in split_name(query) if word not in NORMALIZED_PROXIMITY_WORDS]
    return CATEGORIES_BY_PHRASE.get("".join(words))


def read_categories(tags: Tags) -> tuple[str, ...]:
    return tuple(dict.fromkeys(name for name, rule in TAG_RULES if rule <= tags.items()))


def list_named_categories(place: Place) -> list[str]:
    """Return the categories that a word in the names of a point of interest stands for."""
    if not place.is_point_of_interest:
        return []
    words = {word for name in place.all_names for word in split_name(name)}
    return sorted({CATEGORIES_BY_PHRASE[word] for word in words if word in CATEGORIES_BY_PHRASE})


def infer_categories(place: Place) -> Place:
    """Categorise an untagged place by its name and its kind: Hôtel-Dieu is not a hotel."""
    if place.categories:
        return place
    names = [name for name in list_named_categories(place) if CATEGORIES[name].kind == place.kind]
    return place._replace(categories=tuple(names))
