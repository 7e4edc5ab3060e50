lines:
  - id: C
    name: 環狀輕軌 | Circular Light Rail
    colour: '#7cbd52'
    headways: lightRail
    routes:
      C: C1-C37 C1
    stations: |
      C1 22.60462,120.32465 籬仔內 Lizihnei
      C2 22.59953,120.31980 凱旋瑞田 Kaisyuan Rueitian
      C3 22.59550,120.31537 前鎮之星 Cianjhen Star
      C4 22.59366,120.31052 凱旋中華 Kaisyuan Jhonghua
      C5 22.59489,120.30500 夢時代 Dream Mall
      C6 22.60096,120.30266 經貿園區 Commerce and Trade Park
      C7 22.60568,120.30083 軟體園區 Software Technology Park
      C8 22.61013,120.29802 高雄展覽館 Kaohsiung Exhibition Center
      C9 22.61159,120.29342 旅運中心 Cruise Terminal
      C10 22.61680,120.29323 光榮碼頭 Glory Pier
      C11 22.61932,120.28947 真愛碼頭 Love Pier
      C12 22.61856,120.28420 駁二大義 Dayi Pier-2
      C13 22.62050,120.27992 駁二蓬萊 Penglai Pier-2
      C14 22.62162,120.27585 哈瑪星 Hamasen
      C15 22.62654,120.27860 壽山公園站 Shoushan Park
      C16 22.62959,120.28070 文武聖殿站 Wenwu Temple
      C17 22.63599,120.28257 鼓山區公所站 Gushan District Office
      C18 22.64204,120.28107 鼓山 Gushan
      C19 22.64709,120.28141 馬卡道 Makadao
      C20 22.65207,120.28167 臺鐵美術館 TRA Museum of Fine Arts
      C21A 22.65497,120.28287 內惟藝術中心 Neiwei Arts Center
      C21 22.65503,120.28744 美術館 Kaohsiung Museum of Fine Arts
      C22 22.65483,120.29092 聯合醫院 Kaohsiung Municipal United Hospital
      C23 22.65449,120.29504 龍華國小 Longhua Elementary School
      C24 22.65604,120.30282 愛河之心 Heart of Love River
      C25 22.65670,120.30830 新上國小 Sinshang Elementary School
      C26 22.65560,120.31490 大順民族 Dashun Minzu
      C27 22.65380,120.31850 灣仔內(大順鼎山) Wanzihnei(Dashun Dingshan)
      C28 22.64996,120.32385 高雄高工 Kaohsiung Industrial High School
      C29 22.64420,120.32620 樹德家商 Shu-Te Home-Economics & Commercial High School
      C30 22.63750,120.32740 科工館 Science and Technology Museum
      C31 22.63328,120.32582 聖功醫院 St.Joseph Hospital
      C32 22.62943,120.32278 凱旋公園站 Kaisyuan Park
      C33 22.62520,120.32370 衛生局站 Department of Health
      C34 22.62121,120.32520 五權國小站 Wucyuan Elementary School
      C35 22.61693,120.32690 凱旋武昌站 Kaisyuan Wuchang
      C36 22.61253,120.32720 凱旋二聖站 Kaisyuan Ersheng
      C37 22.60850,120.32610 輕軌機廠站 LRT Depot
