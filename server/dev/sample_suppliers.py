"""Fictional suppliers for development. Their numbers are not valid, so a call reaches nobody."""

from sqlalchemy.dialects.postgresql import insert

from montsaya.content.models import Supplier
from montsaya.extensions import db

SAMPLE_CONTACT = "+959000000000"

SAMPLE_SUPPLIERS = [
    ("နမူနာ ဂျုံဆိုင် (Sample)", "ရန်ကုန်", ["flour"], "ပေါင်မုန့်ဂျုံ၊ ကိတ်ဂျုံ၊ ဂျုံကြမ်းမှုန့်၊ ရွှေချီ"),
    ("နမူနာ နို့ဆိုင် (Sample)", "ရန်ကုန်", ["dairy"], "နွားနို့၊ ထောပတ်၊ နို့မှုန့်၊ ခရင်မ်ချိစ်"),
    ("နမူနာ မုန့်ဘူးဆိုင် (Sample)", "ရန်ကုန်", ["packaging"], "ကိတ်ဘူး၊ ပေါင်မုန့်အိတ်၊ စက္ကူခွက်"),
    ("နမူနာ မုန့်ကုန်ကြမ်း (Sample)", "မန္တလေး", ["flour", "additives"], "ဂျုံမှုန့်၊ တဆေး၊ Sponge Gel"),
    ("နမူနာ စက်ပစ္စည်း (Sample)", "မန္တလေး", ["equipment"], "Oven၊ မုန့်နယ်စက်၊ ချိန်ခွင်၊ မုန့်ပုံခွက်"),
    ("နမူနာ ကုန်စုံဆိုင် (Sample)", "တောင်ကြီး", ["dairy", "packaging"], "နို့ဆီ၊ ဒိန်ခဲ၊ မုန့်အိတ်"),
]


def add_sample_suppliers() -> None:
    rows = [
        {
            "id": f"sample-{number}",
            "order": number,
            "name": name,
            "city": city,
            "address": f"အမှတ် {number}၊ နမူနာလမ်း",
            "categories": categories,
            "products": products,
            "contact": SAMPLE_CONTACT,
        }
        for number, (name, city, categories, products) in enumerate(SAMPLE_SUPPLIERS, start=1)
    ]
    db.session.execute(insert(Supplier).values(rows).on_conflict_do_nothing())
